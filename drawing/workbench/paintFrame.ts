import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { Tip, Viewport } from '@/types/editor';
import type { Point, Size } from '@/types/geometry';
import { paintImage } from '../paintImage';
import type { PaintedBox } from '../paintPart';

const PENCIL_COLOR = '#2B1408';
const PENCIL_WIDTH_PT = 2.5;

export interface WorkbenchFrame {
  size: Size;
  viewport: Viewport;
  /** Those of the whole part, then those of a sharp close-up, which cover them. */
  tiles: PaintedBox[];
  /** Strokes that are not in the tiles yet: the one under the finger, and any being worked out. */
  lines: Point[][];
  tip: Tip;
  /** The lit cloth, while the backlight is on. */
  backlight: SkImage | null;
}

function paintRings(canvas: SkCanvas, rings: Point[][], paint: SkPaint): void {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  for (const ring of rings) builder.addPoly(ring, false);
  const path = builder.detach();
  canvas.drawPath(path, paint);
  path.dispose();
  builder.dispose();
}

function paintLine(canvas: SkCanvas, line: Point[], tip: Tip, scale: number): void {
  'worklet';
  const end = line[line.length - 1];
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(tip.kind === 'dye' ? tip.color : PENCIL_COLOR));
  if (tip.kind === 'dye') paint.setBlendMode(BlendMode.SrcATop);
  if (tip.kind === 'blade' || tip.kind === 'stamp') paint.setBlendMode(BlendMode.Clear);

  if (tip.kind === 'stamp') {
    paintRings(
      canvas,
      tip.shape.map((ring) => ring.map(({ x, y }) => ({ x: end.x + x, y: end.y + y }))),
      paint,
    );
  } else {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeCap(StrokeCap.Round);
    paint.setStrokeJoin(StrokeJoin.Round);
    paint.setStrokeWidth(tip.kind === 'pencil' ? PENCIL_WIDTH_PT / scale : tip.width);
    // The end is given twice, so that a finger that has not moved yet shows as a dot.
    paintRings(canvas, [[...line, end]], paint);
  }
  paint.dispose();
}

/** One frame of the workbench, on a transparent ground. It runs on the UI thread. */
export function paintFrame(
  canvas: SkCanvas,
  { size, viewport, tiles, lines, tip, backlight }: WorkbenchFrame,
): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(BlendMode.Src);

  canvas.save();
  canvas.translate(viewport.x, viewport.y);
  canvas.scale(viewport.scale, viewport.scale);
  for (const { image, box } of tiles) paintImage(canvas, image, box, paint);
  for (const line of lines) {
    if (line.length > 0) paintLine(canvas, line, tip, viewport.scale);
  }
  canvas.restore();

  // Multiplying is the same either way round, so the light goes on last and no layer is needed.
  paint.setBlendMode(BlendMode.Multiply);
  if (backlight)
    paintImage(canvas, backlight, { x: 0, y: 0, width: size.width, height: size.height }, paint);
  paint.dispose();
}
