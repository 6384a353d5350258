import {createNativeStackNavigator} from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();

/** Every screen draws its own header. */
export const STACK_OPTIONS = {headerShown: false};
