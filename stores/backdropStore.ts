import { CancelledError, QueryClient } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { explainBackdropFailure, requestBackdrop } from '@/api/backdrops';
import type { ServerClient } from '@/api/serverClient';
import { buildPrompt, keepBackdrop } from '@/domain/script/backdrops';
import { BACKDROP_TIMEOUT_MS } from '@/protocol/backdrops';
import { writeBackdrop } from '@/repositories/scriptRepository';
import type { GenerationState, Scene, SceneAddress } from '@/types/script';
import type { Services } from '@/types/services';
import type { ScriptStore } from './scriptStore';

const TOO_SLOW = 'No backdrop came within a minute.';
const NOT_SAVED = 'The backdrop could not be saved. Free some space on this phone.';

export interface BackdropState {
  /** Why each scene's last request failed, by scene id. */
  failures: Record<string, string>;
  /** `replacedIndex` is the backdrop that makes way if the scene is full when the new one comes. */
  generate: (address: SceneAddress, replacedIndex?: number) => Promise<void>;
  cancel: (address: SceneAddress) => void;
  cancelAll: () => Promise<void>;
}

export type BackdropStore = StoreApi<BackdropState>;

/** Requests live here and not in a screen, so that leaving the screen loses no result. */
export function createBackdropStore(
  { files, createId }: Services,
  server: ServerClient,
  scripts: ScriptStore,
): BackdropStore {
  // By default react-query would hold a request made offline and send it later.
  const requests = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', gcTime: 0 } },
  });

  function sceneAt({ scriptId, sceneId }: SceneAddress): Scene | undefined {
    return scripts
      .getState()
      .find(scriptId)
      ?.scenes.find(({ id }) => id === sceneId);
  }

  function mark(address: SceneAddress, genState: GenerationState): void {
    scripts.getState().editScene(address, (scene) => ({ ...scene, genState }));
  }

  function stop(address: SceneAddress, genState: GenerationState): void {
    void requests.cancelQueries({ queryKey: [address.sceneId] }, { revert: false });
    mark(address, genState);
  }

  async function keep(
    address: SceneAddress,
    jpeg: Uint8Array,
    replacedIndex: number,
  ): Promise<void> {
    const path = await writeBackdrop(files, createId(), jpeg);
    const isStillWanted = sceneAt(address)?.genState === 'pending';
    if (!isStillWanted) return files.remove(path);
    scripts.getState().editScene(address, (scene) => keepBackdrop(scene, path, replacedIndex));
  }

  return createStore<BackdropState>((set, get) => {
    function fail(address: SceneAddress, reason: string): void {
      set({ failures: { ...get().failures, [address.sceneId]: reason } });
      stop(address, 'failed');
    }

    return {
      failures: {},

      async generate(address, replacedIndex = 0) {
        const script = scripts.getState().find(address.scriptId);
        const scene = sceneAt(address);
        if (!script || !scene || scene.genState === 'pending') return;

        mark(address, 'pending');
        const deadline = setTimeout(() => fail(address, TOO_SLOW), BACKDROP_TIMEOUT_MS);
        try {
          const jpeg = await requests.fetchQuery({
            queryKey: [scene.id],
            queryFn: ({ signal }) =>
              requestBackdrop(server, buildPrompt(script.premise, scene), signal),
          });
          await keep(address, jpeg, replacedIndex).catch(() => fail(address, NOT_SAVED));
        } catch (error) {
          if (!(error instanceof CancelledError)) fail(address, explainBackdropFailure(error));
        } finally {
          clearTimeout(deadline);
        }
      },

      cancel: (address) => stop(address, 'idle'),
      cancelAll: () => requests.cancelQueries({}, { revert: false }),
    };
  });
}
