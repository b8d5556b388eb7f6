import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Each screen draws its own HeaderPanel. */
export const STACK_OPTIONS = { headerShown: false };
