import {Welcome} from '../screens/auth/Welcome';
import {Stack, STACK_OPTIONS} from './Stack';

export function GuestStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={Welcome} />
    </Stack.Navigator>
  );
}
