import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeJoin,
  type SkCanvas,
  type SkColor,
  type SkImage,
  type SkPaint,
  type SkPath,
} from '@shopify/react-native-skia';
import { mix } from '@/domain/numbers';
import { BARE_HIDE } from '@/domain/puppet/dyes';
import { decodePath } from '@/domain/puppet/path';
import type { Box, Shape } from '@/types/geometry';
import type { Fill } from '@/types/puppet';
import { disposing } from './disposing';
import { paintImage } from './paintImage';
import { toSkiaPath } from './skiaPath';
import { hideGrain } from './textures';

/** A picture, and where it lies in figure space. */
export interface PaintedBox {
  box: Box;
  image: SkImage;
}

interface Dyes {
  /** Earlier dyes that are painted already. */
  undercoat?: PaintedBox;
  fills: Fill[];
}

interface CarvedPart extends Dyes {
  /** What the cuts have left: the outer ring, then its holes. */
  hide: Shape;
}

/** A line along an edge. Only the half that lies on hide shows, so it never narrows a hole. */
interface Edge {
  color: string;
  widthUnits: number;
}

const DYE_STRENGTH = 0.95;

// Two faint bands look like one blurred band, and cost far less.
const RIM_SHADES: Edge[] = [
  { color: '#6A2C0C1A', widthUnits: 84 },
  { color: '#6A2C0C24', widthUnits: 42 },
];
const CUT_EDGE: Edge = { color: '#2B1408C0', widthUnits: 13 };

/** How a dye looks once it has soaked into the hide. */
function dyedColor(dye: string): SkColor {
  const hide = Skia.Color(BARE_HIDE);
  return Skia.Color(dye).map((channel, index) => mix(hide[index], channel, DYE_STRENGTH));
}

export function paintDyes(canvas: SkCanvas, { undercoat, fills }: Dyes, paint: SkPaint): void {
  if (undercoat) paintImage(canvas, undercoat.image, undercoat.box, paint);
  disposing((temporary) => {
    for (const fill of fills) {
      paint.setColor(dyedColor(fill.color));
      canvas.drawPath(temporary(toSkiaPath(decodePath(fill.path))), paint);
    }
  });
}

function paintEdge(canvas: SkCanvas, path: SkPath, edge: Edge, paint: SkPaint): void {
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Bevel);
  paint.setStrokeWidth(edge.widthUnits);
  paint.setColor(Skia.Color(edge.color));
  canvas.drawPath(path, paint);
}

/**
 * Paints dyed, grained hide in figure space. The ground must be transparent: the hide goes down
 * first, and all the rest stains only what is already there.
 */
export function paintPart(canvas: SkCanvas, { hide, ...dyes }: CarvedPart): void {
  disposing((temporary) => {
    const hidePath = temporary(toSkiaPath(hide));
    const rimPath = temporary(toSkiaPath(hide.slice(0, 1)));
    const paint = temporary(Skia.Paint());
    paint.setColor(Skia.Color(BARE_HIDE));
    canvas.drawPath(hidePath, paint);

    paint.setBlendMode(BlendMode.SrcATop);
    paintDyes(canvas, dyes, paint);

    const grain = temporary(paint.copy());
    grain.setShader(hideGrain());
    canvas.drawPath(rimPath, grain);

    RIM_SHADES.forEach((shade) => paintEdge(canvas, rimPath, shade, paint));
    paintEdge(canvas, hidePath, CUT_EDGE, paint);
  });
}
