import { boxAround } from '@/domain/points';
import { remainingHide } from '@/domain/puppet/hide';
import { rigOf, type Rig } from '@/domain/puppet/posing';
import { FIGURE_SIZE, pivotOf } from '@/domain/puppet/skeleton';
import type { PartArt, PartKind } from '@/types/puppet';
import { createFigurePaints, type FigurePaints } from './figurePaints';
import { paintPart, type PaintedBox } from './paintPart';
import { renderImage } from './renderImage';

/** A clear border keeps the picture's edge smooth when it is turned. */
const BORDER_PX = 2;

export interface BakedPart extends PaintedBox {
  kind: PartKind;
}

/** All that `paintFigure` needs, so that a frame makes no Skia object and draws no cut. */
export interface BakedFigure {
  parts: BakedPart[];
  rig: Rig;
  paints: FigurePaints;
}

/** A transparent picture of one part, cropped to it, for a figure that is `heightPx` tall. */
export function bakePart(part: PartArt, heightPx: number): BakedPart {
  const hide = remainingHide(part);
  const scale = heightPx / FIGURE_SIZE;
  const bounds = boxAround([pivotOf(part), ...hide.slice(0, 1).flat()]);
  const width = Math.ceil(bounds.width * scale) + 2 * BORDER_PX;
  const height = Math.ceil(bounds.height * scale) + 2 * BORDER_PX;
  const x = bounds.x - BORDER_PX / scale;
  const y = bounds.y - BORDER_PX / scale;

  const image = renderImage({ width, height }, (canvas) => {
    canvas.scale(scale, scale);
    canvas.translate(-x, -y);
    paintPart(canvas, { hide, fills: part.fills });
  });
  return { kind: part.kind, image, box: { x, y, width: width / scale, height: height / scale } };
}

/** Bake at the size that the figure will be shown, and pass it to `disposeFigure` afterwards. */
export function bakeFigure(parts: PartArt[], heightPx: number): BakedFigure {
  return {
    rig: rigOf(parts),
    parts: parts.map((part) => bakePart(part, heightPx)),
    paints: createFigurePaints(),
  };
}

export function disposeFigure({ parts, paints }: BakedFigure): void {
  parts.forEach(({ image }) => image.dispose());
  Object.values(paints).forEach((paint) => paint.dispose());
}
