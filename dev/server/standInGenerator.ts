import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ImageGenerator } from '@/server/backdrops/painter';
import { sampleBackdrop } from '@/dev/samples/sampleBackdrop';

/** Long enough to see the spinner, and to try Cancel. */
const PAINTING_MS = 1_500;

export const standInGenerator: ImageGenerator = async (_prompt, signal) => {
  await sleep(PAINTING_MS, undefined, { signal });
  return sampleBackdrop(randomInt(1_000_000));
};
