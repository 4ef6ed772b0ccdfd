import { EndType, inflatePaths, JoinType } from 'clipper2-ts';
import { boxAround } from '@/domain/points';
import type { Shape } from '@/types/geometry';
import type { MotifId } from '@/types/template';
import { dot, place, toWholeNumbers } from './blades';
import { ORIGIN } from './lines';
import { hollowDiamond, STAMP_SIZE, STAMPS, toothedTriangle } from './stamps';
import { slice, trimCut } from './trim';

/** The hide left uncut round a lattice, in figure space. */
export const LATTICE_RIM = 35;

/** One repeat of a lattice, in the units of a stamp. Repeats in a row are one stamp apart. */
interface Tile {
  draw: () => Shape;
  rowPitch: number;
  /** Every other row is shifted by half a repeat, like roof tiles. */
  isStaggered: boolean;
}

function snowflakeTile(): Shape {
  const triangle = [toothedTriangle(47)];
  return [...place(triangle, { x: -25, y: 14.4 }), ...place(triangle, { x: 25, y: -14.4 }, 1, 180)];
}

function coinTile(): Shape {
  return [...STAMPS.coin(), ...place([hollowDiamond(23)], { x: 50, y: 50 })];
}

function plumBlossomTile(): Shape {
  return [...place(STAMPS.plumBlossom(), ORIGIN, 0.84), dot(7, { x: 50, y: 22 }, 8)];
}

const TILES: Record<MotifId, Tile> = {
  snowflake: { draw: snowflakeTile, rowPitch: 86.6, isStaggered: true },
  fishScale: {
    draw: () => place(STAMPS.crescent(), ORIGIN, 0.86),
    rowPitch: 54,
    isStaggered: true,
  },
  coin: { draw: coinTile, rowPitch: 100, isStaggered: false },
  cloud: { draw: () => place(STAMPS.cloud(), ORIGIN, 0.88), rowPitch: 76, isStaggered: true },
  plumBlossom: { draw: plumBlossomTile, rowPitch: 86.6, isStaggered: true },
  keyFret: { draw: STAMPS.keyFret, rowPitch: 100, isStaggered: false },
  wave: { draw: STAMPS.wave, rowPitch: 36, isStaggered: true },
  pineNeedle: { draw: STAMPS.pineNeedle, rowPitch: 42, isStaggered: true },
};

/** Steps out both ways from the middle, far enough to overhang a length. */
function stepsAcross(length: number, pitch: number): number[] {
  const eachWay = Math.ceil(length / 2 / pitch) + 1;
  return Array.from({ length: 2 * eachWay + 1 }, (_, index) => index - eachWay);
}

/** Repeats a motif over an area, right up to its edge, where repeats are cut short. */
export function tileArea(id: MotifId, area: Shape, size: number): Shape[] {
  if (area.length === 0) return [];
  const { draw, rowPitch, isStaggered } = TILES[id];
  const scale = size / STAMP_SIZE;
  const tile = toWholeNumbers(place(draw(), ORIGIN, scale));
  const box = boxAround(area.flat());

  return stepsAcross(box.height, rowPitch * scale).flatMap((row) => {
    const y = Math.round(box.y + box.height / 2 + row * rowPitch * scale);
    const band = slice(area, 'y', y - size, y + size);
    const shift = isStaggered && row % 2 !== 0 ? 0.5 : 0;
    return stepsAcross(box.width, size)
      .map((column) => Math.round(box.x + box.width / 2 + (column + shift) * size))
      .map((x) => trimCut(place(tile, { x, y }), band))
      .filter((repeat) => repeat.length > 0);
  });
}

/** One cut for each repeat of a motif `size` wide, leaving a rim round the area and its holes. */
export function fillWithLattice(id: MotifId, area: Shape, size: number): Shape[] {
  const field = inflatePaths(toWholeNumbers(area), -LATTICE_RIM, JoinType.Miter, EndType.Polygon);
  return tileArea(id, field, size);
}
