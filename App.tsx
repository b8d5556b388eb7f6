import { useEffect, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { ErrorBoundary } from './components/feedback/ErrorBoundary';
import { AppProvider, useAppearance, useServices } from './contexts/AppContext';
import { scheduleFormatter } from './formatters/calendar';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/account/CrashScreen';
import type { Services } from './services/Services';
import { THEMES } from './theme/themes';

function ThemedApp(): ReactElement {
  const { colorScheme } = useAppearance();
  const { setNativeColorScheme } = useServices();

  useEffect(() => {
    setNativeColorScheme(colorScheme);
  }, [colorScheme, setNativeColorScheme]);

  return (
    <ThemeProvider theme={THEMES[colorScheme]}>
      <StatusBar
        barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <ErrorBoundary Fallback={CrashScreen}>
        <RootNavigator />
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <AppProvider services={services} scheduleFormatter={scheduleFormatter}>
          <ThemedApp />
        </AppProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
