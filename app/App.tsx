import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SaveFailureBanner } from '@/components/common/SaveFailureBanner';
import { AppContext } from '@/context/AppContext';
import { useLaunch } from '@/hooks/common/useLaunch';
import type { Services } from '@/types/services';
import { ErrorScreen } from './ErrorScreen';
import { Navigator } from './Navigator';

interface AppProps {
  services: Services;
}

function LaunchedApp({ services }: AppProps): ReactElement | null {
  const app = useLaunch(services);
  if (!app) return null;
  return (
    <AppContext value={app}>
      {/* Inside the context, so that work waiting to be saved outlives a broken screen. */}
      <ErrorBoundary FallbackComponent={ErrorScreen}>
        <Navigator />
      </ErrorBoundary>
      <SaveFailureBanner />
    </AppContext>
  );
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="dark" />
          <ErrorBoundary FallbackComponent={ErrorScreen}>
            <LaunchedApp services={services} />
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
