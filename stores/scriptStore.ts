import { createStore, type StoreApi } from 'zustand/vanilla';
import { listScripts, writeScript } from '@/repositories/scriptRepository';
import type { Script } from '@/types/script';
import type { Services } from '@/types/services';
import type { SaveStore } from './saveStore';

export interface ScriptState {
  scripts: Script[];
  add: (script: Script) => void;
}

export type ScriptStore = StoreApi<ScriptState>;

export async function openScriptStore(
  { records }: Services,
  saves: SaveStore,
): Promise<ScriptStore> {
  const { values } = await listScripts(records);

  return createStore<ScriptState>((set, get) => ({
    scripts: values,

    add(script) {
      set({ scripts: [script, ...get().scripts] });
      saves.getState().save(script.id, () => writeScript(records, script));
    },
  }));
}
