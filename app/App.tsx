import { type ReactNode, useEffect } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../src/components/common/ErrorBoundary';
import { DependenciesContext } from '../src/contexts/DependenciesContext';
import { i18n } from '../src/i18n';
import { startLifecycle } from '../src/stores/lifecycle';
import type { AppDependencies } from '../src/types/dependencies';
import { AppRoot } from './AppRoot';

interface AppProps {
  dependencies: AppDependencies;
}

export function App({ dependencies }: AppProps): ReactNode {
  useEffect(() => startLifecycle(dependencies), [dependencies]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <DependenciesContext value={dependencies}>
            <ErrorBoundary onError={dependencies.device.hideSplashScreen}>
              <AppRoot />
            </ErrorBoundary>
          </DependenciesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
