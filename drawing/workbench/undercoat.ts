import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Box } from '@/types/geometry';
import type { Fill } from '@/types/puppet';
import { disposing } from '../disposing';
import { paintDyes, type PaintedBox } from '../paintPart';

/** The latest dyes stay out of the undercoat, so that undoing one does not spoil it. */
const WET_FILLS = 16;

/** A tile's older dyes as one picture, so that hours of brushwork are not laid on again each stroke. */
export interface Undercoat extends PaintedBox {
  fills: Fill[];
}

/** An undercoat of all but the last few `fills`: the earlier one while it serves. Few dyes need none. */
export function undercoatFor(
  box: Box,
  fills: Fill[],
  earlier: Undercoat | undefined,
  render: (paint: (canvas: SkCanvas) => void) => SkImage,
): Undercoat | undefined {
  const undercoat = earlier?.fills.every((fill, index) => fill === fills[index])
    ? earlier
    : undefined;
  const newer = fills.slice(undercoat?.fills.length);
  if (newer.length <= 2 * WET_FILLS) return undercoat;

  const dried = { undercoat, fills: newer.slice(0, -WET_FILLS) };
  const image = render((canvas) =>
    disposing((temporary) => paintDyes(canvas, dried, temporary(Skia.Paint()))),
  );
  return { box, image, fills: fills.slice(0, -WET_FILLS) };
}
