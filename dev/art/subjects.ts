import { boxAround } from '@/domain/points';
import { decodePath } from '@/domain/puppet/path';
import { posedBox } from '@/domain/puppet/posing';
import { FIGURE_SIZE, REST_POSE } from '@/domain/puppet/skeleton';
import { barePart } from '@/domain/puppet/templates';
import { bakeFigure, bakePart, disposeFigure } from '@/drawing/bakeFigure';
import { disposing } from '@/drawing/disposing';
import { paintFigure } from '@/drawing/paintFigure';
import { paintImage } from '@/drawing/paintImage';
import { toSkiaPath } from '@/drawing/skiaPath';
import type { Box } from '@/types/geometry';
import type { Facing, JointAngles, Pose } from '@/types/pose';
import type { PartArt, PartKind } from '@/types/puppet';
import type { Template } from '@/types/template';
import { BlendMode, PaintStyle, Skia, type SkCanvas } from '@shopify/react-native-skia';
import { showing, type Painter } from './picture';

const NEEDLE = { color: '#5A2E10', widthUnits: 8 };

interface Actor {
  parts: PartArt[];
  /** How far to the right it stands, in figure space. */
  x?: number;
  facing?: Facing;
  angles?: Partial<JointAngles>;
  /** Rods are faint on stage. Each extra coat darkens them, for a picture that is about them. */
  extraRodCoats?: number;
}

function poseOf({ angles, facing = 1 }: Actor): Pose {
  return { ...REST_POSE, facing, angles: { ...REST_POSE.angles, ...angles } };
}

/** Posed figures with their rods, framed on one box of figure space. */
export function closeUp(view: Box, ...actors: Actor[]): Painter {
  return showing(view, (canvas, scale) => {
    for (const actor of actors) {
      const figure = bakeFigure(actor.parts, FIGURE_SIZE * scale);
      canvas.save();
      canvas.translate(actor.x ?? 0, 0);
      for (let coat = 0; coat < (actor.extraRodCoats ?? 0); coat++) {
        paintFigure(canvas, { ...figure, parts: [] }, poseOf(actor));
      }
      paintFigure(canvas, figure, poseOf(actor));
      canvas.restore();
      disposeFigure(figure);
    }
  });
}

/** Whole figures with their rods, on one ground line. */
export function scene(...actors: Actor[]): Painter {
  const corners = actors.flatMap((actor) => {
    const { x, y, width, height } = posedBox(actor.parts, poseOf(actor));
    const left = x + (actor.x ?? 0);
    return [
      { x: left, y },
      { x: left + width, y: y + height },
    ];
  });
  return closeUp(boxAround(corners), ...actors);
}

function paintAgainstLight(canvas: SkCanvas, part: PartArt, scale: number): void {
  disposing((temporary) => {
    const { image, box } = bakePart(part, FIGURE_SIZE * scale);
    const paint = temporary(Skia.Paint());
    paint.setBlendMode(BlendMode.Multiply);
    paintImage(canvas, temporary(image), box, paint);
  });
}

/** An uncut part with its guides scratched on. */
export function paintTracing(
  canvas: SkCanvas,
  template: Template,
  kind: PartKind,
  scale: number,
): void {
  paintAgainstLight(canvas, barePart(template, kind), scale);
  const guides = template.parts()[kind].guides();
  disposing((temporary) => {
    const needle = temporary(Skia.Paint());
    needle.setStyle(PaintStyle.Stroke);
    needle.setStrokeWidth(NEEDLE.widthUnits);
    needle.setColor(Skia.Color(NEEDLE.color));
    canvas.drawPath(temporary(toSkiaPath(guides.flatMap(({ cuts }) => cuts.flat()))), needle);
  });
}

export function undyed(part: PartArt): PartArt {
  return { ...part, fills: [] };
}

function boxOf(part: PartArt): Box {
  return boxAround(decodePath(part.outlinePath).flat());
}

/** One loose part, held against the light. */
export function piece(part: PartArt, view: Box = boxOf(part)): Painter {
  return showing(view, (canvas, scale) => paintAgainstLight(canvas, part, scale));
}
