import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/ui/ToastHost';
import { DeviceContext } from './contexts/DeviceContext';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/CrashScreen';
import { queryClient } from './services/queryClient';
import { initializeApp } from './services/startup';

SplashScreen.preventAutoHideAsync();

/** @param {{ adapters: typeof import('./device').nativeAdapters, apiUrl: string }} props */
export function App({ adapters, apiUrl }) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    initializeApp({ adapters, apiUrl }).finally(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [adapters, apiUrl]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DeviceContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
            </QueryClientProvider>
          </DeviceContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
