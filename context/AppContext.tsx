import { createContext, useContext } from 'react';
import type { Stores } from '@/stores/openStores';
import type { Services } from '@/types/services';

export interface AppContextValue {
  services: Services;
  stores: Stores;
  /** Starts the app afresh from what is stored. */
  restart: () => void;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useApp(): AppContextValue {
  const app = useContext(AppContext);
  if (!app) throw new Error('This hook works only inside <App>.');
  return app;
}

export function useServices(): Services {
  return useApp().services;
}

export function useStores(): Stores {
  return useApp().stores;
}
