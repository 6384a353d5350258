import {Discover} from '../screens/communities/Discover';
import {MyCommunities} from '../screens/communities/MyCommunities';
import {Stack, STACK_OPTIONS} from './Stack';

export function CommunitiesStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="MyCommunities" component={MyCommunities} />
      <Stack.Screen name="Discover" component={Discover} />
    </Stack.Navigator>
  );
}
