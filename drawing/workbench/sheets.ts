import { ClipOp, Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { boxesOverlap, growBox } from '@/domain/boxes';
import { boxOfFill, differenceBetween, type Look } from '@/domain/editor/look';
import { hideNear } from '@/domain/puppet/hide';
import type { Box } from '@/types/geometry';
import { paintPart } from '../paintPart';
import { renderImage } from '../renderImage';
import { paintMarkings } from './paintMarkings';

/** The shade along an edge reaches no further than this from it. */
const SHADE_REACH = 60;

/** A box of figure space, and how finely it is painted. */
export interface Coverage {
  box: Box;
  pixelsAUnit: number;
}

/** A part painted once, so that a frame draws one picture and no cut. */
export interface Sheet {
  coverage: Coverage;
  image: SkImage;
}

function paintWithin(canvas: SkCanvas, { hide, fills, markings }: Look, box: Box): void {
  const reach = growBox(box, SHADE_REACH);
  paintPart(canvas, {
    hide: hideNear(hide, reach),
    fills: fills.filter((fill) => boxesOverlap(boxOfFill(fill), reach)),
  });
  paintMarkings(canvas, markings, reach);
}

/** Paints `box` afresh, and copies the rest from an earlier picture. */
function paintSheet(coverage: Coverage, look: Look, box: Box, earlier?: SkImage): Sheet {
  const { x, y, width, height } = coverage.box;
  const scale = coverage.pixelsAUnit;
  const image = renderImage({ width: width * scale, height: height * scale }, (canvas) => {
    if (earlier) canvas.drawImage(earlier, 0, 0);
    canvas.scale(scale, scale);
    canvas.translate(-x, -y);
    if (earlier) {
      canvas.clipRect(box, ClipOp.Intersect, false);
      canvas.clear(Skia.Color('transparent'));
    }
    paintWithin(canvas, look, box);
  });
  return { coverage, image };
}

export interface PaintedLook {
  look: Look;
  sheets: Sheet[];
}

/** One sheet for each coverage. Of those painted before, only what has changed is painted again. */
export function updateSheets(
  before: PaintedLook | null,
  look: Look,
  coverages: Coverage[],
): PaintedLook {
  const reusable = before?.look.markings === look.markings ? before : null;
  const changed = reusable && differenceBetween(reusable.look, look);
  const sheets = coverages.map((coverage) => {
    const earlier = reusable?.sheets.find((sheet) => sheet.coverage === coverage);
    if (!earlier) return paintSheet(coverage, look, coverage.box);
    return changed
      ? paintSheet(coverage, look, growBox(changed, SHADE_REACH), earlier.image)
      : earlier;
  });
  return { look, sheets };
}
