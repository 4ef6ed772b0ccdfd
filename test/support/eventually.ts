import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats a check until it passes. The limit is generous, as no test here measures speed. */
export async function eventually<Result>(check: () => Result | Promise<Result>, limitMs = 30_000) {
  const deadline = Date.now() + limitMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(25);
    }
  }
}
