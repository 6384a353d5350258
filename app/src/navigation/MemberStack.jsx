import {useLiveUpdates} from '../hooks/useLiveUpdates';
import {Blocked} from '../screens/moderation/Blocked';
import {Moderation} from '../screens/moderation/Moderation';
import {SafetyHost} from '../screens/moderation/SafetyHost';
import {HomeTabs} from './HomeTabs';
import {Stack, STACK_OPTIONS} from './Stack';

export function MemberStack() {
  useLiveUpdates();

  return (
    <SafetyHost>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={HomeTabs} />
        <Stack.Screen name="Blocked" component={Blocked} />
        <Stack.Screen name="Moderation" component={Moderation} />
      </Stack.Navigator>
    </SafetyHost>
  );
}
