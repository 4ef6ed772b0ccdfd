import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Fraunces_700Bold } from '@expo-google-fonts/fraunces/700Bold';
import { loadAsync } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import type { AppContextValue } from '@/context/AppContext';
import { openStores } from '@/stores/openStores';
import { DISPLAY_FONT } from '@/styles/theme';
import type { Services } from '@/types/services';

const FONTS = { [DISPLAY_FONT]: Fraunces_700Bold, ...MaterialCommunityIcons.font };

/** Loads the fonts and the stores behind the splash screen. Null until both are ready. */
export function useLaunch(services: Services): AppContextValue | null {
  const [app, setApp] = useState<AppContextValue | null>(null);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    if (app) return;
    Promise.all([openStores(services), loadAsync(FONTS)])
      .then(([stores]) => setApp({ services, stores, restart: () => setApp(null) }), showBoundary)
      .finally(hide);
  }, [app, services, showBoundary]);

  return app;
}
