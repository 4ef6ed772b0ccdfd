import type { Size } from '@/types/geometry';

/** The models see about 200 pixels across, so a larger frame costs time and adds nothing. */
export const TRACKED_FRAME: Size = { width: 640, height: 480 };

/** The size to shrink a frame to before tracking, with its shape kept. */
export function trackedSize({ width, height }: Size): Size {
  'worklet';
  const scale = Math.min(1, TRACKED_FRAME.width / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
