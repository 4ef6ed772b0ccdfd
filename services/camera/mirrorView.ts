import type { Frame } from 'react-native-vision-camera';

/** What a frame's own labels leave unsaid. */
export interface Mounting {
  platform: 'ios' | 'android';
  /** The screen is turned a quarter anticlockwise: the one landscape that the app uses. */
  isLandscape: boolean;
}

export interface MirrorView {
  /** Clockwise, and done before the mirroring. */
  rotation: '0deg' | '90deg' | '180deg' | '270deg';
  mirror: boolean;
}

const CLOCKWISE_DEGREES = {
  portrait: 0,
  'landscape-left': 90,
  'portrait-upside-down': 180,
  'landscape-right': 270,
};

/**
 * How to turn a front camera's frame into what a mirror would show.
 * On Android, `orientation` says how far the picture is turned, for the screen as it was when the
 * camera started. On iOS it says how the phone would have to be held for the picture to be upright.
 */
export function mirrorViewOf(
  { orientation, isMirrored }: Pick<Frame, 'orientation' | 'isMirrored'>,
  { platform, isLandscape }: Mounting,
): MirrorView {
  'worklet';
  const labelled = CLOCKWISE_DEGREES[orientation];
  const held = isLandscape ? CLOCKWISE_DEGREES['landscape-right'] : 0;
  const degrees = platform === 'android' ? -labelled : (labelled - held) * (isMirrored ? -1 : 1);
  return { rotation: `${(degrees + 360) % 360}deg` as MirrorView['rotation'], mirror: !isMirrored };
}
