import type { Frame } from 'react-native-vision-camera';
import type { ResizePlugin } from 'vision-camera-resize-plugin';
import { trackedSize } from '@/domain/hand/tracker/frameSize';
import { runSteps } from '@/domain/hand/tracker/modelSteps';
import { NO_TRACK, sightingOf, trackHand, type Track } from '@/domain/hand/tracker/trackHand';
import type { HandSighting, RgbImage } from '@/types/hand';
import type { Handedness } from '@/types/settings';
import { mirrorViewOf, type Mounting } from './mirrorView';
import type { TrackingTools } from './trackingTools';

const TIMESTAMP_UNITS_A_MS = { ios: 1, android: 1_000_000 };

declare global {
  /** A worklet gets copies of what it captures, so what lasts between frames lives on its runtime. */
  var lastHandFrame: { track: Track; timeMs: number; workMs: number } | undefined;
}

interface FrameReaderParts extends TrackingTools {
  mounting: Mounting;
  handedness: Handedness;
  report: (sighting: HandSighting) => void;
}

export function readImage(
  frame: Frame,
  resize: ResizePlugin['resize'],
  mounting: Mounting,
): RgbImage {
  'worklet';
  const { rotation, mirror } = mirrorViewOf(frame, mounting);
  // The plugin scales before it turns, and crops unless the frame's shape is kept.
  const scale = trackedSize(frame);
  const pixels = resize(frame, { scale, rotation, mirror, pixelFormat: 'rgb', dataType: 'uint8' });
  const isOnItsSide = rotation === '90deg' || rotation === '270deg';
  return isOnItsSide
    ? { pixels, width: scale.height, height: scale.width }
    : { pixels, width: scale.width, height: scale.height };
}

/** The frame processor: it runs on the camera's thread, and lets only landmarks out. */
export function createFrameReader({
  models,
  resize,
  mounting,
  handedness,
  report,
}: FrameReaderParts): (frame: Frame) => void {
  return (frame) => {
    'worklet';
    const timeMs = frame.timestamp / TIMESTAMP_UNITS_A_MS[mounting.platform];
    const last = globalThis.lastHandFrame;
    // Android queues the frames that were taken while the last was being read. They are stale.
    if (last && timeMs > last.timeMs && timeMs < last.timeMs + last.workMs) return;

    const startedAtMs = Date.now();
    const seen = { image: readImage(frame, resize, mounting), timeMs };
    const track = runSteps(trackHand(last ? last.track : NO_TRACK, seen, handedness), (call) =>
      models[call.model]
        .unbox()
        .runSync([call.input.buffer])
        .map((output) => new Float32Array(output)),
    );
    globalThis.lastHandFrame = { track, timeMs, workMs: Date.now() - startedAtMs };
    report(sightingOf(track, seen));
  };
}
