import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

/** After a longer pause, such as a spell in the background, motion carries on from where it was. */
const LONGEST_FRAME_MS = 250;

/** Calls back at every display frame while the screen is in front. It renders nothing. */
export function useDisplayFrames(onFrame: (elapsedMs: number, nowMs: number) => void): void {
  const isFocused = useIsFocused();
  const { showBoundary } = useErrorBoundary();
  const handleFrame = useEffectEvent(onFrame);

  useEffect(() => {
    if (!isFocused) return;
    let lastMs = performance.now();
    let request = requestAnimationFrame(function tick() {
      const nowMs = performance.now();
      request = requestAnimationFrame(tick);
      try {
        handleFrame(Math.min(nowMs - lastMs, LONGEST_FRAME_MS), nowMs);
      } catch (error) {
        showBoundary(error);
      }
      lastMs = nowMs;
    });
    return () => cancelAnimationFrame(request);
  }, [isFocused, showBoundary]);
}
