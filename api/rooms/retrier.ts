const FIRST_DELAY_MS = 250;
const LONGEST_DELAY_MS = 1_000;
const GIVE_UP_AFTER_MS = 10_000;

export interface Retrier {
  start: () => void;
  stop: () => void;
  /** Time in the background does not count, as phones cut an app's sockets there. */
  setForeground: (isInForeground: boolean) => void;
}

/**
 * Tries with backoff, and gives up after 10 s in the foreground. It does not wait for a try to
 * end: one that was made into a dead network can hang for longer than the outage lasts.
 */
export function createRetrier(
  tryOnce: (stopped: AbortSignal) => void,
  giveUp: () => void,
): Retrier {
  let run: AbortController | null = null;
  let isInForeground = true;
  let nextTry: ReturnType<typeof setTimeout> | undefined;
  let deadline: ReturnType<typeof setTimeout> | undefined;

  function tryAfter(delayMs: number, stopped: AbortSignal): void {
    nextTry = setTimeout(() => {
      tryAfter(Math.min(2 * delayMs, LONGEST_DELAY_MS), stopped);
      tryOnce(stopped);
    }, delayMs);
  }

  function restartDeadline(): void {
    clearTimeout(deadline);
    if (run && isInForeground) deadline = setTimeout(giveUp, GIVE_UP_AFTER_MS);
  }

  return {
    start() {
      run = new AbortController();
      tryAfter(FIRST_DELAY_MS, run.signal);
      restartDeadline();
    },

    stop() {
      run?.abort();
      run = null;
      clearTimeout(nextTry);
      clearTimeout(deadline);
    },

    setForeground(value) {
      if (value === isInForeground) return;
      isInForeground = value;
      restartDeadline();
    },
  };
}
