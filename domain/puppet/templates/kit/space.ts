import { place, toWholeNumbers } from '@/domain/puppet/motifs/blades';
import { FIGURE_SIZE } from '@/domain/puppet/skeleton';
import type { Shape, Size } from '@/types/geometry';

/** Templates are drawn on this sheet, which stands in the middle of figure space. */
const SHEET: Size = { width: 600, height: 1000 };

const SCALE = FIGURE_SIZE / SHEET.height;
const MARGIN = (SHEET.height - SHEET.width) / 2;

export function toFigureSpace(shape: Shape): Shape {
  return toWholeNumbers(place(shape, { x: MARGIN * SCALE, y: 0 }, SCALE));
}

export function toSheet(shape: Shape): Shape {
  return place(shape, { x: -MARGIN, y: 0 }, 1 / SCALE);
}

export function toFigureLength(length: number): number {
  return Math.round(length * SCALE);
}
