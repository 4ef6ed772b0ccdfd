const REFERENCE_FRAME_MS = 1000 / 30;

/** Without a floor, a smoothing of 1 would freeze the puppet. */
const MIN_ALPHA = 0.05;

/**
 * The share of the way to its target that a value moves. It is 1 − smoothing at 30 frames a
 * second, and is scaled by elapsed time so that a slow phone lags no more than a quick one.
 */
export function smoothingAlpha(smoothing: number, elapsedMs: number): number {
  const kept = Math.min(smoothing, 1 - MIN_ALPHA);
  return 1 - kept ** (elapsedMs / REFERENCE_FRAME_MS);
}
