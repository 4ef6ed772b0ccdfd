import { LANDMARK_COUNT } from '@/domain/hand/landmarks';
import type { Point } from '@/types/geometry';
import type { RgbImage } from '@/types/hand';
import { crop } from './crop';
import type { ModelSteps } from './modelSteps';
import { type Region, toFramePoint } from './region';

export const LANDMARK_INPUT_SIDE = 224;

const MIN_PRESENCE = 0.5;

export interface Hand {
  landmarks: Point[];
  /** From 0, surely the performer's left hand, to 1, surely their right. */
  rightness: number;
}

/** The hand in a region of a mirrored frame, or null when there is none. */
export function* readHand(image: RgbImage, region: Region): ModelSteps<Hand | null> {
  'worklet';
  const input = crop(image, region, LANDMARK_INPUT_SIDE);
  const [xyz, presence, handedness] = yield { model: 'landmarks', input };
  if (presence[0] < MIN_PRESENCE) return null;

  const landmarks = Array.from({ length: LANDMARK_COUNT }, (_, index) =>
    toFramePoint(region, LANDMARK_INPUT_SIDE, xyz[index * 3], xyz[index * 3 + 1]),
  );
  // The model expects a mirrored picture, and gives the chance that the hand is a left one.
  return { landmarks, rightness: 1 - handedness[0] };
}
