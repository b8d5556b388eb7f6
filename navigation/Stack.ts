import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useContext } from 'react';
import { useTheme } from 'styled-components/native';
import { WalkthroughContext } from '../contexts/learn/WalkthroughContext';
import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

export function useStackOptions(): NativeStackNavigationOptions {
  const { colorScheme } = useTheme();
  const isPractice = useContext(WalkthroughContext) !== null;
  return {
    // Each screen draws its own HeaderPanel.
    headerShown: false,
    // On iOS a stack's screen overrides the StatusBar component.
    statusBarStyle: colorScheme === 'dark' ? 'light' : 'dark',
    // A swipe back would close the screen that has the current step's control.
    gestureEnabled: !isPractice,
  };
}
