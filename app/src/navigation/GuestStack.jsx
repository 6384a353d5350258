import {Code} from '../screens/auth/Code';
import {CodeRequest} from '../screens/auth/CodeRequest';
import {SharedPlan} from '../screens/auth/SharedPlan';
import {SignIn} from '../screens/auth/SignIn';
import {SignUp} from '../screens/auth/SignUp';
import {Welcome} from '../screens/auth/Welcome';
import {Stack, STACK_OPTIONS} from './Stack';

export function GuestStack() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={Welcome} />
      <Stack.Screen name="SharedPlan" component={SharedPlan} />
      <Stack.Screen name="SignUp" component={SignUp} />
      <Stack.Screen name="SignIn" component={SignIn} />
      <Stack.Screen name="CodeSignIn">{() => <CodeRequest purpose="signin" />}</Stack.Screen>
      <Stack.Screen name="ForgotPassword">{() => <CodeRequest purpose="reset" />}</Stack.Screen>
      <Stack.Screen name="Code" component={Code} />
    </Stack.Navigator>
  );
}
