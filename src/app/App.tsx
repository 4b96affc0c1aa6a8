import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { logger } from '../logging/logger';
import type { AppServices } from '../services/AppServices';
import { ServicesProvider } from '../services/ServicesProvider';
import { DarkThemeContext } from '../ui/theme/colors';
import { RecoveryScreen } from './RecoveryScreen';
import { RootStack } from './RootStack';
import { StorageGate } from './StorageGate';

function logRenderError(error: unknown): void {
  logger.error('Render failed', error);
}

export function App({ services }: { services: AppServices }): ReactElement {
  const isDarkTheme = useColorScheme() === 'dark';
  return (
    <ServicesProvider services={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar barStyle={isDarkTheme ? 'light-content' : 'dark-content'} />
            <DarkThemeContext value={isDarkTheme}>
              <StorageGate>
                <ErrorBoundary FallbackComponent={RecoveryScreen} onError={logRenderError}>
                  <RootStack />
                </ErrorBoundary>
              </StorageGate>
            </DarkThemeContext>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesProvider>
  );
}
