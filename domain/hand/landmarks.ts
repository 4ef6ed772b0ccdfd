import { toDegrees } from '@/domain/numbers';
import { distance } from '@/domain/points';
import type { Point } from '@/types/geometry';

export const LANDMARK_COUNT = 21;

// Places in MediaPipe's list of landmarks.
export const WRIST = 0;
export const THUMB = { base: 1, tip: 4 };
export const INDEX = { base: 5, tip: 8 };
export const MIDDLE = { base: 9, tip: 12 };
export const RING = { base: 13, tip: 16 };
export const LITTLE = { base: 17, tip: 20 };

export type Finger = typeof INDEX;

/** Each pair of landmarks that a bone joins. */
export const HAND_BONES = [THUMB, INDEX, MIDDLE, RING, LITTLE].flatMap(({ base, tip }) => [
  [WRIST, base],
  [base, base + 1],
  [base + 1, base + 2],
  [base + 2, tip],
]);

/** Degrees clockwise from straight up. The points must be in pixels, or the angle is skewed. */
export function bearing(from: Point, to: Point): number {
  'worklet';
  return toDegrees(Math.atan2(to.x - from.x, from.y - to.y));
}

export function handTilt(landmarks: Point[]): number {
  'worklet';
  return bearing(landmarks[WRIST], landmarks[MIDDLE.base]);
}

export function palmLength(landmarks: Point[]): number {
  return distance(landmarks[WRIST], landmarks[MIDDLE.base]);
}

/** The gap between two landmarks in palm lengths, which is the same near the camera and far. */
export function gapInPalms(landmarks: Point[], from: number, to: number): number {
  return distance(landmarks[from], landmarks[to]) / palmLength(landmarks);
}
