import type { SkCanvas } from '@shopify/react-native-skia';
import { toDegrees } from '@/domain/numbers';
import { poseFigure } from '@/domain/puppet/posing';
import { FIGURE_SIZE } from '@/domain/puppet/skeleton';
import type { Point } from '@/types/geometry';
import type { Pose } from '@/types/pose';
import type { BakedFigure } from './bakeFigure';
import { ROD_LENGTH_UNITS, type FigurePaints } from './figurePaints';
import { paintImage } from './paintImage';

const KNOT_RADIUS_UNITS = 30;
const WIRE_LENGTH_UNITS = 2600;

/** Rods point away from this spot, so they spread out and leave the figure clear. */
const ROD_ORIGIN: Point = { x: FIGURE_SIZE / 2, y: -1.5 * FIGURE_SIZE };

function paintRod(canvas: SkCanvas, tip: Point, paints: FigurePaints): void {
  canvas.save();
  canvas.translate(tip.x, tip.y);
  canvas.rotate(toDegrees(Math.atan2(ROD_ORIGIN.x - tip.x, tip.y - ROD_ORIGIN.y)), 0, 0);
  canvas.drawLine(0, 0, 0, WIRE_LENGTH_UNITS, paints.wire);
  canvas.drawLine(0, WIRE_LENGTH_UNITS, 0, ROD_LENGTH_UNITS, paints.handle);
  canvas.drawCircle(0, 0, KNOT_RADIUS_UNITS, paints.wire);
  canvas.restore();
}

/** Paints a posed figure over lit cloth, in figure space. The pose's x and y are the caller's. */
export function paintFigure(canvas: SkCanvas, figure: BakedFigure, pose: Pose): void {
  const { parts: placements, nearHand, farHand } = poseFigure(figure.rig, pose);
  for (const tip of [placements.torso.at, nearHand, farHand]) paintRod(canvas, tip, figure.paints);

  for (const { kind, image, box } of figure.parts) {
    const { pivot, at, degrees, facing } = placements[kind];
    canvas.save();
    canvas.translate(at.x, at.y);
    canvas.rotate(degrees, 0, 0);
    canvas.scale(facing, 1);
    canvas.translate(-pivot.x, -pivot.y);
    paintImage(canvas, image, box, figure.paints.hide);
    canvas.drawCircle(pivot.x, pivot.y, KNOT_RADIUS_UNITS, figure.paints.rivet);
    canvas.restore();
  }
}
