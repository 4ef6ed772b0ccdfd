import { createStore, type StoreApi } from 'zustand/vanilla';
import { newestFirst } from '@/domain/lists';
import { backdropPathsOf, failPendingScenes } from '@/domain/script/backdrops';
import { changeScene } from '@/domain/script/edit';
import type { RecordFault } from '@/repositories/records';
import {
  findStrayBackdrops,
  listScripts,
  removeScript,
  writeScript,
} from '@/repositories/scriptRepository';
import type { Scene, SceneAddress, Script } from '@/types/script';
import type { Services } from '@/types/services';
import type { SaveStore } from './saveStore';

export interface ScriptState {
  /** Newest first. */
  scripts: Script[];
  faults: RecordFault[];
  find: (scriptId: string) => Script | undefined;
  add: (script: Script) => void;
  /** Saves the change, and removes each picture that it leaves unused. */
  edit: (scriptId: string, change: (script: Script) => Script) => void;
  editScene: (address: SceneAddress, change: (scene: Scene) => Scene) => void;
  remove: (scriptId: string) => void;
}

export type ScriptStore = StoreApi<ScriptState>;

export async function openScriptStore(
  { records, files }: Services,
  saves: SaveStore,
): Promise<ScriptStore> {
  const { save } = saves.getState();
  const stored = await listScripts(records);
  for (const path of await findStrayBackdrops(files, stored)) save(path, () => files.remove(path));

  return createStore<ScriptState>((set, get) => {
    function writeLatest(scriptId: string): Promise<void> {
      const script = get().find(scriptId);
      return script ? writeScript(records, script) : removeScript(records, scriptId);
    }

    function pathsOf(scriptId: string): Set<string> {
      const script = get().find(scriptId);
      return new Set(script && backdropPathsOf(script));
    }

    function commit(scriptId: string, scripts: Script[]): void {
      const pathsBefore = pathsOf(scriptId);
      set({ scripts });
      save(scriptId, () => writeLatest(scriptId));

      const pathsAfter = pathsOf(scriptId);
      for (const path of pathsBefore) {
        // The record goes first, so that it never names a picture that is gone.
        if (!pathsAfter.has(path))
          save(path, () => writeLatest(scriptId).then(() => files.remove(path)));
      }
    }

    return {
      scripts: stored.values.map(failPendingScenes).sort(newestFirst),
      faults: stored.faults.map(({ fault }) => fault),

      find: (scriptId) => get().scripts.find(({ id }) => id === scriptId),

      add: (script) => commit(script.id, [script, ...get().scripts]),

      edit(scriptId, change) {
        const updatedAt = new Date().toISOString();
        commit(
          scriptId,
          get().scripts.map((script) =>
            script.id === scriptId ? { ...change(script), updatedAt } : script,
          ),
        );
      },

      editScene({ scriptId, sceneId }, change) {
        get().edit(scriptId, (script) => changeScene(script, sceneId, change));
      },

      remove(scriptId) {
        commit(
          scriptId,
          get().scripts.filter(({ id }) => id !== scriptId),
        );
      },
    };
  });
}
