import { distance } from '@/domain/points';
import type { Point, Size } from '@/types/geometry';
import type { HandSighting } from '@/types/hand';
import { gapInPalms, INDEX, MIDDLE, THUMB, WRIST } from './landmarks';

const CLOSED_FRAME_SHARE = 0.05;
const CLOSED_PALMS = 0.25;
const OPEN_PALMS = 0.5;
/** A fist also brings thumb and index together, but with the middle fingertip down by the wrist. */
const MIDDLE_RAISED_PALMS = 1.3;
const HOLD_MS = 100;

export type Pinch = { phase: 'open' } | { phase: 'closing'; sinceMs: number } | { phase: 'held' };

export const NO_PINCH: Pinch = { phase: 'open' };

function isClosed(landmarks: Point[], frame: Size): boolean {
  const longSide = Math.max(frame.width, frame.height);
  return (
    distance(landmarks[THUMB.tip], landmarks[INDEX.tip]) < CLOSED_FRAME_SHARE * longSide &&
    gapInPalms(landmarks, THUMB.tip, INDEX.tip) < CLOSED_PALMS &&
    gapInPalms(landmarks, WRIST, MIDDLE.tip) > MIDDLE_RAISED_PALMS
  );
}

/** A pinch is held once it has lasted a moment, and stays so until the fingers are well apart. */
export function nextPinch(pinch: Pinch, { landmarks, frame, timeMs }: HandSighting): Pinch {
  if (pinch.phase === 'held') {
    const hasOpened = landmarks && gapInPalms(landmarks, THUMB.tip, INDEX.tip) > OPEN_PALMS;
    return hasOpened ? NO_PINCH : pinch;
  }
  if (!landmarks || !isClosed(landmarks, frame)) return NO_PINCH;
  if (pinch.phase === 'open') return { phase: 'closing', sinceMs: timeMs };
  return timeMs - pinch.sinceMs >= HOLD_MS ? { phase: 'held' } : pinch;
}
