import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import type { RecordFault } from '@/repositories/records';
import { readSettings, writeSettings } from '@/repositories/settingsRepository';
import type { Services } from '@/types/services';
import type { Settings } from '@/types/settings';
import type { SaveStore } from './saveStore';

export interface SettingsState {
  settings: Settings;
  /** While the stored settings cannot be read, changes last only until the app closes. */
  fault: RecordFault | null;
  /** The performer has chosen drag over the camera. It lasts until the app closes. */
  prefersDrag: boolean;
  setPrefersDrag: (prefersDrag: boolean) => void;
  change: (changes: Partial<Settings>) => void;
  /** Saves the settings in use over the unreadable ones, when the user asks for it. */
  replaceUnreadable: () => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function openSettingsStore(
  { records }: Services,
  saves: SaveStore,
): Promise<SettingsStore> {
  const stored = await readSettings(records);

  return createStore<SettingsState>((set, get) => ({
    settings: stored.status === 'read' ? stored.value : DEFAULT_SETTINGS,
    fault: stored.status === 'read' || stored.status === 'missing' ? null : stored.status,

    prefersDrag: false,
    setPrefersDrag: (prefersDrag) => set({ prefersDrag }),

    change(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      if (!get().fault) saves.getState().save('settings', () => writeSettings(records, settings));
    },

    replaceUnreadable() {
      set({ fault: null });
      get().change({});
    },
  }));
}
