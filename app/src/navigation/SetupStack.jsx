import {ProfileSetup} from '../screens/auth/ProfileSetup';
import {DeleteAccount} from '../screens/profile/DeleteAccount';
import {Stack, STACK_OPTIONS} from './Stack';

export function SetupStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Setup" component={ProfileSetup} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
    </Stack.Navigator>
  );
}
