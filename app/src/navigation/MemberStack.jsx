import {useLiveUpdates} from '../hooks/useLiveUpdates';
import {useNotices} from '../hooks/useNotices';
import {CalendarKeeper} from '../screens/calendar/CalendarKeeper';
import {Chat} from '../screens/chat/Chat';
import {Community} from '../screens/communities/Community';
import {CommunityForm} from '../screens/communities/CommunityForm';
import {Composer} from '../screens/communities/Composer';
import {Members} from '../screens/communities/Members';
import {Blocked} from '../screens/moderation/Blocked';
import {Moderation} from '../screens/moderation/Moderation';
import {SafetyHost} from '../screens/moderation/SafetyHost';
import {Attendees} from '../screens/plans/Attendees';
import {PlanDetail} from '../screens/plans/PlanDetail';
import {PlanForm} from '../screens/plans/form/PlanForm';
import {DeleteAccount} from '../screens/profile/DeleteAccount';
import {Devices} from '../screens/profile/Devices';
import {EditProfile} from '../screens/profile/EditProfile';
import {Password} from '../screens/profile/Password';
import {HomeTabs} from './HomeTabs';
import {Stack, STACK_OPTIONS} from './Stack';

export function MemberStack() {
  useLiveUpdates();
  useNotices();

  return (
    <SafetyHost>
      <CalendarKeeper />
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={HomeTabs} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
        <Stack.Screen name="Devices" component={Devices} />
        <Stack.Screen name="EditProfile" component={EditProfile} />
        <Stack.Screen name="Password" component={Password} />
        <Stack.Screen name="Chat">
          {({route: {params}}) => <Chat key={params.planId} planId={params.planId} />}
        </Stack.Screen>
        <Stack.Screen name="Community" component={Community} />
        <Stack.Screen name="CommunityForm" component={CommunityForm} />
        <Stack.Screen name="Members" component={Members} />
        <Stack.Screen name="Composer" component={Composer} />
        <Stack.Screen name="Plan" component={PlanDetail} />
        <Stack.Screen name="PlanForm" component={PlanForm} />
        <Stack.Screen name="Attendees" component={Attendees} />
        <Stack.Screen name="Blocked" component={Blocked} />
        <Stack.Screen name="Moderation" component={Moderation} />
      </Stack.Navigator>
    </SafetyHost>
  );
}
