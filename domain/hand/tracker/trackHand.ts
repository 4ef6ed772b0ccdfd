import { handTilt } from '@/domain/hand/landmarks';
import { mix } from '@/domain/numbers';
import { distance } from '@/domain/points';
import type { HandSighting, RgbImage } from '@/types/hand';
import type { Handedness } from '@/types/settings';
import { findPalms } from './findPalms';
import type { ModelSteps } from './modelSteps';
import { type Hand, readHand } from './readHand';
import { type Region, regionAroundHand } from './region';

// A lowered hand often stays in view, and must not be followed. The gap between these two keeps a
// hand at the limit from flickering.
const RAISED_DEGREES = 100;
const LOWERED_DEGREES = 110;

const LOOK_AGAIN_MS = 1000;
const MAX_PALMS_READ = 2;

/** Left or right flickers from frame to frame, so each frame has only this much of the vote. */
const VOTE_SHARE = 0.1;

/** A palm this near the followed hand, as a share of its region's side, is that same hand. */
const SAME_HAND_SHARE = 0.25;

/** All that the tracker carries from one frame to the next. It is plain data. */
export interface Track {
  hand: Hand | null;
  searchedAtMs: number;
}

export const NO_TRACK: Track = { hand: null, searchedAtMs: 0 };

export interface CameraFrame {
  /** Upright, and mirrored once. */
  image: RgbImage;
  timeMs: number;
}

function sideOf(hand: Hand): Handedness {
  'worklet';
  return hand.rightness >= 0.5 ? 'right' : 'left';
}

function* follow(image: RgbImage, last: Hand): ModelSteps<Hand | null> {
  'worklet';
  const hand = yield* readHand(image, regionAroundHand(last.landmarks));
  if (!hand || Math.abs(handTilt(hand.landmarks)) > LOWERED_DEGREES) return null;
  return { landmarks: hand.landmarks, rightness: mix(last.rightness, hand.rightness, VOTE_SHARE) };
}

function isOn(palm: Region, hand: Hand | null): boolean {
  'worklet';
  if (!hand) return false;
  const { centre, side } = regionAroundHand(hand.landmarks);
  return distance(palm.centre, centre) < side * SAME_HAND_SHARE;
}

/** The chosen hand if it is raised. Failing that, the one being followed, or any that is raised. */
function* search(
  image: RgbImage,
  chosen: Handedness,
  followed: Hand | null,
): ModelSteps<Hand | null> {
  'worklet';
  const palms = (yield* findPalms(image))
    .filter((palm) => Math.abs(palm.degrees) <= RAISED_DEGREES && !isOn(palm, followed))
    .slice(0, MAX_PALMS_READ);

  let nextBest = followed;
  for (const region of palms) {
    const hand = yield* readHand(image, region);
    if (!hand || Math.abs(handTilt(hand.landmarks)) > RAISED_DEGREES) continue;
    if (sideOf(hand) === chosen) return hand;
    nextBest = nextBest ?? hand;
  }
  return nextBest;
}

/** Moves the track on by one frame. While the chosen hand is followed, that is one model call. */
export function* trackHand(
  track: Track,
  { image, timeMs }: CameraFrame,
  chosen: Handedness,
): ModelSteps<Track> {
  'worklet';
  const hand = track.hand && (yield* follow(image, track.hand));
  const hasJustSearched = timeMs - track.searchedAtMs < LOOK_AGAIN_MS;
  if (hand && (sideOf(hand) === chosen || hasJustSearched)) {
    return { hand, searchedAtMs: track.searchedAtMs };
  }
  return { hand: yield* search(image, chosen, hand), searchedAtMs: timeMs };
}

/** What the rest of the app learns of a frame. The picture goes no further than this. */
export function sightingOf({ hand }: Track, { image, timeMs }: CameraFrame): HandSighting {
  'worklet';
  const frame = { width: image.width, height: image.height };
  return { landmarks: hand && hand.landmarks, frame, timeMs };
}
