import {QueryClientProvider} from '@tanstack/react-query';
import {StatusBar} from 'expo-status-bar';
import {type ReactElement, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {I18nextProvider} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {createI18n} from '@i18n';
import {SnackbarHost} from '@lib/components/SnackbarHost';
import {RuntimeContext} from '@lib/hooks/useAppStore';
import {DARK_THEME, LIGHT_THEME} from '@lib/theme';
import type {AppRuntime} from '@store/types';

import {DialogBackground} from './DialogBackground';
import {StartupGate} from './StartupGate';
import {AppNavigator} from './navigators';
import {CrashScreen} from './screens/failure';

export function App({runtime}: {runtime: AppRuntime}): ReactElement {
  const [i18n] = useState(createI18n);
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  // Dialogs render inside PaperProvider, so the contexts they use lie above it.
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <PaperProvider theme={theme}>
                  <StatusBar style="auto" />
                  <StartupGate>
                    <ErrorBoundary FallbackComponent={CrashScreen}>
                      <DialogBackground>
                        <AppNavigator />
                      </DialogBackground>
                      <SnackbarHost />
                    </ErrorBoundary>
                  </StartupGate>
                </PaperProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
