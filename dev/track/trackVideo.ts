import { trackedSize } from '@/domain/hand/tracker/frameSize';
import type { Point, Size } from '@/types/geometry';
import type { HandSighting } from '@/types/hand';
import type { Handedness } from '@/types/settings';
import { createAsyncTracker, type RunModel } from '@/dev/litert/asyncTracker';
import { readImages, type Video } from './video';

/** Takes the video for an unmirrored front camera: shrinks it, mirrors it and tracks each frame. */
export async function* trackVideo(
  video: Video,
  runModel: RunModel,
  chosen: Handedness,
): AsyncGenerator<HandSighting> {
  const track = createAsyncTracker(runModel, chosen);
  let index = 0;
  for await (const image of readImages(video, ['hflip'], trackedSize(video))) {
    yield await track({ image, timeMs: video.timesMs[index++] });
  }
}

/** A sighting's landmarks in the file's own pixels: at full size, and no longer mirrored. */
export function landmarksInFile({ landmarks, frame }: HandSighting, file: Size): Point[] | null {
  return (
    landmarks &&
    landmarks.map(({ x, y }) => ({
      x: (1 - x / frame.width) * file.width,
      y: (y / frame.height) * file.height,
    }))
  );
}
