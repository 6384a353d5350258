import {Chat} from '../screens/chat/Chat';
import {Community} from '../screens/communities/Community';
import {CommunityForm} from '../screens/communities/CommunityForm';
import {Composer} from '../screens/communities/Composer';
import {Members} from '../screens/communities/Members';
import {Blocked} from '../screens/moderation/Blocked';
import {Moderation} from '../screens/moderation/Moderation';
import {SafetyHost} from '../screens/moderation/SafetyHost';
import {Suspensions} from '../screens/moderation/Suspensions';
import {Notices} from '../screens/notices/Notices';
import {Attendees} from '../screens/plans/Attendees';
import {PlanForm} from '../screens/plans/form/PlanForm';
import {PlanDetail} from '../screens/plans/PlanDetail';
import {ChangeEmail} from '../screens/profile/ChangeEmail';
import {DeleteAccount} from '../screens/profile/DeleteAccount';
import {Devices} from '../screens/profile/Devices';
import {EditProfile} from '../screens/profile/EditProfile';
import {Password} from '../screens/profile/Password';
import {BackgroundSync} from './BackgroundSync';
import {HomeTabs} from './HomeTabs';
import {Stack, STACK_OPTIONS} from './Stack';

export function MemberStack() {
  return (
    <SafetyHost>
      <BackgroundSync />
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={HomeTabs} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccount} />
        <Stack.Screen name="ChangeEmail" component={ChangeEmail} />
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
        <Stack.Screen name="Notices" component={Notices} />
        <Stack.Screen name="Suspensions" component={Suspensions} />
        <Stack.Screen name="Blocked" component={Blocked} />
        <Stack.Screen name="Moderation" component={Moderation} />
      </Stack.Navigator>
    </SafetyHost>
  );
}
