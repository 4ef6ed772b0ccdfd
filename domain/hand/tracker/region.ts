import { bearing, INDEX, MIDDLE, RING, WRIST } from '@/domain/hand/landmarks';
import { boxAround, rotateAbout } from '@/domain/points';
import type { Point, Size } from '@/types/geometry';

/** A square of the frame, turned clockwise about its centre. A model is shown one at a time. */
export interface Region {
  centre: Point;
  side: number;
  degrees: number;
}

// The landmark model was trained on crops framed this way, so these are MediaPipe's own numbers.
const PALM_AND_LOWER_JOINTS = [0, 1, 2, 3, 5, 6, 9, 10, 13, 14, 17, 18];
const SHIFT_TO_FINGERS = 0.1;
const GROWTH = 2;

/** The square that holds the whole frame, with bars beside its short sides. */
export function regionAroundFrame({ width, height }: Size): Region {
  'worklet';
  return { centre: { x: width / 2, y: height / 2 }, side: Math.max(width, height), degrees: 0 };
}

/** Where a point of a model's input, which is `inputSide` pixels square, lies in the frame. */
export function toFramePoint(region: Region, inputSide: number, x: number, y: number): Point {
  'worklet';
  const { centre, side, degrees } = region;
  const unturned = {
    x: centre.x + (x / inputSide - 0.5) * side,
    y: centre.y + (y / inputSide - 0.5) * side,
  };
  return rotateAbout(unturned, centre, degrees);
}

/** Where to look for this hand in the next frame, turned so that its fingers point up. */
export function regionAroundHand(landmarks: Point[]): Region {
  'worklet';
  const wrist = landmarks[WRIST];
  const index = landmarks[INDEX.base];
  const middle = landmarks[MIDDLE.base];
  const ring = landmarks[RING.base];
  const degrees = bearing(wrist, {
    x: (index.x + 2 * middle.x + ring.x) / 4,
    y: (index.y + 2 * middle.y + ring.y) / 4,
  });
  const box = boxAround(
    PALM_AND_LOWER_JOINTS.map((joint) => rotateAbout(landmarks[joint], wrist, -degrees)),
  );
  const centre = { x: box.x + box.width / 2, y: box.y + box.height * (0.5 - SHIFT_TO_FINGERS) };
  return {
    centre: rotateAbout(centre, wrist, degrees),
    side: Math.max(box.width, box.height) * GROWTH,
    degrees,
  };
}
