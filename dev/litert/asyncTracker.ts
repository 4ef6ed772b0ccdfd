import type { ModelCall } from '@/domain/hand/tracker/modelSteps';
import { type CameraFrame, NO_TRACK, sightingOf, trackHand } from '@/domain/hand/tracker/trackHand';
import type { HandSighting } from '@/types/hand';
import type { Handedness } from '@/types/settings';

export type RunModel = (call: ModelCall) => Promise<Float32Array[]>;

/** Drives the phone's tracker with models that must be awaited. Give it one frame at a time. */
export function createAsyncTracker(
  runModel: RunModel,
  chosen: Handedness,
): (frame: CameraFrame) => Promise<HandSighting> {
  let track = NO_TRACK;
  return async (frame) => {
    const steps = trackHand(track, frame, chosen);
    let step = steps.next();
    while (!step.done) step = steps.next(await runModel(step.value));
    track = step.value;
    return sightingOf(track, frame);
  };
}
