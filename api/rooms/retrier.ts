const FIRST_DELAY_MS = 250;
const LONGEST_DELAY_MS = 1_000;
/** Early tries are dropped soon, as the network is likely still dead. Later ones allow for a slow link. */
const DELAYS_A_TRY = 8;
const GIVE_UP_AFTER_MS = 10_000;

export interface Retrier {
  start: () => void;
  stop: () => void;
  /** Time in the background does not count, as phones cut an app's sockets there. */
  setForeground: (isInForeground: boolean) => void;
}

type Timer = ReturnType<typeof setTimeout>;

/**
 * Tries with backoff, and gives up after 10 s in the foreground. It does not wait for a try to
 * end: one that was made into a dead network can hang for longer than the outage lasts.
 */
export function createRetrier(
  tryOnce: (dropped: AbortSignal) => void,
  giveUp: () => void,
): Retrier {
  const tries = new Map<AbortController, Timer>();
  let isRunning = false;
  let isInForeground = true;
  let nextTry: Timer | undefined;
  let deadline: Timer | undefined;

  function drop(attempt: AbortController): void {
    clearTimeout(tries.get(attempt));
    tries.delete(attempt);
    attempt.abort();
  }

  function tryAfter(delayMs: number): void {
    nextTry = setTimeout(() => {
      tryAfter(Math.min(2 * delayMs, LONGEST_DELAY_MS));
      const attempt = new AbortController();
      tries.set(
        attempt,
        setTimeout(() => drop(attempt), DELAYS_A_TRY * delayMs),
      );
      tryOnce(attempt.signal);
    }, delayMs);
  }

  function restartDeadline(): void {
    clearTimeout(deadline);
    if (isRunning && isInForeground) deadline = setTimeout(giveUp, GIVE_UP_AFTER_MS);
  }

  return {
    start() {
      isRunning = true;
      tryAfter(FIRST_DELAY_MS);
      restartDeadline();
    },
    stop() {
      isRunning = false;
      clearTimeout(nextTry);
      clearTimeout(deadline);
      [...tries.keys()].forEach(drop);
    },
    setForeground(value) {
      if (value === isInForeground) return;
      isInForeground = value;
      restartDeadline();
    },
  };
}
