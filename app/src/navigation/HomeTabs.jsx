import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {enableScreens} from 'react-native-screens';
import {Calendar} from '../screens/calendar/Calendar';
import {PlanMap} from '../screens/map/PlanMap';
import {Profile} from '../screens/profile/Profile';
import {CommunitiesStack} from './CommunitiesStack';
import {FloatingTabBar} from './FloatingTabBar';

// Already on for phones. In a browser it takes hidden tabs out of the keyboard's reach.
enableScreens();

const Tabs = createBottomTabNavigator();

const drawTabBar = props => <FloatingTabBar {...props} />;

export function HomeTabs() {
  return (
    <Tabs.Navigator tabBar={drawTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Map" component={PlanMap} />
      <Tabs.Screen name="Communities" component={CommunitiesStack} />
      <Tabs.Screen name="Calendar" component={Calendar} />
      <Tabs.Screen name="Profile" component={Profile} />
    </Tabs.Navigator>
  );
}
