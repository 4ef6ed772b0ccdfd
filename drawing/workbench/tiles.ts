import type { SkCanvas, SkImage } from '@shopify/react-native-skia';
import { boxesOverlap, growBox } from '@/domain/boxes';
import { boxOfFill, differenceBetween, type Look } from '@/domain/editor/look';
import { toFigure } from '@/domain/editor/viewport';
import { hideNear } from '@/domain/puppet/hide';
import type { Viewport } from '@/types/editor';
import type { Box, Size } from '@/types/geometry';
import { paintPart, type PaintedBox } from '../paintPart';
import { renderImage } from '../renderImage';
import { paintMarkings } from './paintMarkings';
import { undercoatFor, type Undercoat } from './undercoat';

const TILE_PX = 256;
/** The shade along an edge reaches no further than this from it. */
const SHADE_REACH = 60;

/** A square of a part, painted once. A frame draws tiles and no cut, and a cut repaints few. */
interface Tile extends PaintedBox {
  undercoat: Undercoat | undefined;
}

export interface PaintedLook {
  look: Look;
  tiles: Tile[];
}

/** The tiles for as much of a part as is in view. Their pixels fall on the screen's, so none blurs. */
export function tileBoxes(part: Box, canvas: Size, viewport: Viewport, pixelRatio: number): Box[] {
  const sidePt = TILE_PX / pixelRatio;
  const side = sidePt / viewport.scale;
  const stepsAlong = (length: number): number[] =>
    Array.from({ length: Math.ceil(length / sidePt) }, (_, step) => step * sidePt);
  return stepsAlong(canvas.height)
    .flatMap((y) =>
      stepsAlong(canvas.width).map((x) => ({
        ...toFigure(viewport, { x, y }),
        width: side,
        height: side,
      })),
    )
    .filter((box) => boxesOverlap(box, part));
}

function paintTile(box: Box, look: Look, earlier: Tile | undefined): Tile {
  const render = (paint: (canvas: SkCanvas) => void): SkImage =>
    renderImage({ width: TILE_PX, height: TILE_PX }, (canvas) => {
      canvas.scale(TILE_PX / box.width, TILE_PX / box.height);
      canvas.translate(-box.x, -box.y);
      paint(canvas);
    });

  const reach = growBox(box, SHADE_REACH);
  const fills = look.fills.filter((fill) => boxesOverlap(boxOfFill(fill), box));
  const undercoat = undercoatFor(box, fills, earlier?.undercoat, render);
  const image = render((canvas) => {
    paintPart(canvas, {
      hide: hideNear(look.hide, reach),
      undercoat,
      fills: fills.slice(undercoat?.fills.length),
    });
    paintMarkings(canvas, look.markings, reach);
  });
  return { box, image, undercoat };
}

/** One tile for each box. Of those painted before, only the ones that have changed are painted again. */
export function updateTiles(before: PaintedLook | null, look: Look, boxes: Box[]): PaintedLook {
  const reusable = before?.look.markings === look.markings ? before : null;
  const changed = reusable && differenceBetween(reusable.look, look);
  const tiles = boxes.map((box) => {
    const earlier = reusable?.tiles.find((tile) => tile.box === box);
    const isTouched = changed && boxesOverlap(growBox(box, SHADE_REACH), changed);
    return earlier && !isTouched ? earlier : paintTile(box, look, earlier);
  });
  return { look, tiles };
}

export function imagesOf(painted: PaintedLook | null): SkImage[] {
  return (painted?.tiles ?? []).flatMap(({ image, undercoat }) =>
    undercoat ? [image, undercoat.image] : image,
  );
}
