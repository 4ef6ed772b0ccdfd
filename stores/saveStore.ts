import { createStore, type StoreApi } from 'zustand/vanilla';

const RETRY_AFTER_MS = 3_000;

type Write = () => Promise<void>;

export interface SaveState {
  /** A write has failed and is waiting to be tried again. */
  hasFailed: boolean;
  /** Queues a write. A newer write under the same key replaces one that has not started. */
  save: (key: string, write: Write) => void;
  /** Tries all that is waiting now, and says whether everything is saved. */
  flush: () => Promise<boolean>;
  /** Forgets all that is waiting, and resolves once the write under way has ended. */
  discard: () => Promise<void>;
}

export type SaveStore = StoreApi<SaveState>;

/** Runs the app's writes one at a time, and keeps each failed one until it succeeds. */
export function createSaveStore(): SaveStore {
  const waiting = new Map<string, Write>();
  const failed = new Map<string, Write>();
  let lastRun: Promise<void> = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  return createStore<SaveState>((set, get) => {
    async function writeWaiting(): Promise<void> {
      clearTimeout(retryTimer);
      for (const [key, write] of waiting) {
        waiting.delete(key);
        try {
          await write();
          failed.delete(key);
        } catch {
          failed.set(key, write);
        }
      }
      set({ hasFailed: failed.size > 0 });
      if (failed.size > 0) retryTimer = setTimeout(get().flush, RETRY_AFTER_MS);
    }

    function requeueFailed(): void {
      for (const [key, write] of failed) {
        if (!waiting.has(key)) waiting.set(key, write);
      }
    }

    return {
      hasFailed: false,

      save(key, write) {
        waiting.set(key, write);
        lastRun = lastRun.then(writeWaiting);
      },

      async flush() {
        lastRun = lastRun.then(requeueFailed).then(writeWaiting);
        await lastRun;
        return failed.size === 0;
      },

      async discard() {
        waiting.clear();
        lastRun = lastRun.then(() => failed.clear()).then(writeWaiting);
        await lastRun;
      },
    };
  });
}
