// A front camera and the resize plugin, as their native source describes them.
import type { Mounting } from '@/services/camera/mirrorView';
import type { Size } from '@/types/geometry';
import type { RgbImage } from '@/types/hand';
import type { Frame } from 'react-native-vision-camera';
import type { Options, ResizePlugin } from 'vision-camera-resize-plugin';

export interface Sensor extends Mounting, Pick<Frame, 'orientation' | 'isMirrored'> {
  /** How far the scene lies turned clockwise in the frame. */
  quarterTurns: number;
}

// Android gives the turn that would set a frame upright, and VisionCamera labels it by the opposite.
// On iOS, a frame is upright when the phone is held as its label says.
const PLACINGS = [
  ['android', false, 'portrait', 0],
  ['android', false, 'landscape-left', 1],
  ['android', true, 'portrait-upside-down', 2],
  ['android', true, 'landscape-right', 3],
  ['ios', false, 'portrait', 0],
  ['ios', false, 'landscape-right', 1],
  ['ios', false, 'landscape-left', 3],
  ['ios', true, 'landscape-right', 0],
  ['ios', true, 'landscape-left', 2],
  ['ios', true, 'portrait', 3],
] as const;

export const SENSORS: Sensor[] = PLACINGS.flatMap(
  ([platform, isLandscape, orientation, quarterTurns]) =>
    [false, true].map((isMirrored) => ({
      platform,
      isLandscape,
      orientation,
      quarterTurns,
      isMirrored,
    })),
);

function remap(
  image: RgbImage,
  { width, height }: Size,
  sourceOf: (x: number, y: number) => number,
): RgbImage {
  const pixels = new Uint8Array(width * height * 3);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const from = sourceOf(x, y) * 3;
      for (let channel = 0; channel < 3; channel++) pixels[to++] = image.pixels[from + channel];
    }
  }
  return { width, height, pixels };
}

function turned(image: RgbImage, quarterTurns: number): RgbImage {
  if (quarterTurns === 0) return image;
  const { width, height } = image;
  const once = remap(
    image,
    { width: height, height: width },
    (x, y) => (height - 1 - x) * width + y,
  );
  return turned(once, quarterTurns - 1);
}

function mirrored(image: RgbImage, isWanted = false): RgbImage {
  return isWanted ? remap(image, image, (x, y) => (y + 1) * image.width - 1 - x) : image;
}

/** The frame that a sensor gives of an upright, unmirrored scene. */
export function frameOf(scene: RgbImage, sensor: Sensor, timeMs: number): Frame {
  const { platform, orientation, isMirrored, quarterTurns } = sensor;
  const image =
    platform === 'ios'
      ? mirrored(turned(scene, quarterTurns), isMirrored)
      : turned(mirrored(scene, isMirrored), quarterTurns);
  const timestamp = platform === 'ios' ? timeMs : timeMs * 1e6;
  return { ...image, orientation, isMirrored, timestamp } as unknown as Frame;
}

/** Scales, then turns, then mirrors, in the plugin's own order. */
export const resizeFrame = ((
  frame: RgbImage,
  { scale = frame, rotation = '0deg', mirror }: Options<'uint8'>,
) => {
  const step = frame.width / scale.width;
  const scaled =
    step === 1
      ? frame
      : remap(frame, scale, (x, y) => Math.floor(y * step) * frame.width + Math.floor(x * step));
  return mirrored(turned(scaled, parseInt(rotation, 10) / 90), mirror).pixels;
}) as unknown as ResizePlugin['resize'];
