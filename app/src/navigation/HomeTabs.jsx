import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {enableScreens} from 'react-native-screens';
import {Calendar} from '../screens/calendar/Calendar';
import {Discover} from '../screens/communities/Discover';
import {MyCommunities} from '../screens/communities/MyCommunities';
import {PlanMap} from '../screens/map/PlanMap';
import {Profile} from '../screens/profile/Profile';
import {FloatingTabBar} from './FloatingTabBar';
import {Stack, STACK_OPTIONS} from './Stack';

// Already on for phones. In a browser it takes hidden tabs out of the keyboard's reach.
enableScreens();

const Tabs = createBottomTabNavigator();

const drawTabBar = props => <FloatingTabBar {...props} />;

export function HomeTabs() {
  return (
    <Tabs.Navigator tabBar={drawTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Map" component={PlanMap} />
      <Tabs.Screen name="Communities">
        {() => (
          <Stack.Navigator screenOptions={STACK_OPTIONS}>
            <Stack.Screen name="MyCommunities" component={MyCommunities} />
            <Stack.Screen name="Discover" component={Discover} />
          </Stack.Navigator>
        )}
      </Tabs.Screen>
      <Tabs.Screen name="Calendar" component={Calendar} />
      <Tabs.Screen name="Profile" component={Profile} />
    </Tabs.Navigator>
  );
}
