import {useLiveUpdates} from '../hooks/useLiveUpdates';
import {HomeTabs} from './HomeTabs';
import {Stack, STACK_OPTIONS} from './Stack';

export function MemberStack() {
  useLiveUpdates();

  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Tabs" component={HomeTabs} />
    </Stack.Navigator>
  );
}
