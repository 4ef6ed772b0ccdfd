import { bearing } from '@/domain/hand/landmarks';
import { rotateAbout } from '@/domain/points';
import type { RgbImage } from '@/types/hand';
import { crop } from './crop';
import { decodePalms, type Palm, PALM_INPUT_SIDE } from './decodePalms';
import type { ModelSteps } from './modelSteps';
import { type Region, regionAroundFrame, toFramePoint } from './region';

// MediaPipe's own numbers for growing a palm's box to hold the whole hand.
const SHIFT_TO_FINGERS = 0.5;
const GROWTH = 2.6;

function regionAroundPalm(palm: Palm, searched: Region): Region {
  'worklet';
  const degrees = bearing(palm.wrist, palm.middleBase);
  const shifted = { x: palm.centre.x, y: palm.centre.y - palm.side * SHIFT_TO_FINGERS };
  const { x, y } = rotateAbout(shifted, palm.centre, degrees);
  return {
    centre: toFramePoint(searched, PALM_INPUT_SIDE, x, y),
    side: (palm.side / PALM_INPUT_SIDE) * searched.side * GROWTH,
    degrees,
  };
}

/** Searches the whole frame, and gives a region for each hand that may be there. */
export function* findPalms(image: RgbImage): ModelSteps<Region[]> {
  'worklet';
  const searched = regionAroundFrame(image);
  const [boxes, logits] = yield { model: 'palm', input: crop(image, searched, PALM_INPUT_SIDE) };
  return decodePalms(boxes, logits).map((palm) => regionAroundPalm(palm, searched));
}
