import { areaPathsD, difference, FillRule, intersect, isPositive } from 'clipper2-ts';
import { boxAbout, boxContains } from '@/domain/boxes';
import { boxAround } from '@/domain/points';
import { fillWithLattice, MOTIFS, PUNCH_SHAPES, stampMotif } from '@/domain/puppet/motifs';
import { LATTICE_RIM } from '@/domain/puppet/motifs/lattice';
import { decodePath } from '@/domain/puppet/path';
import type { Shape } from '@/types/geometry';
import { blockPath } from '../../support/blockFigure';

const CENTRE = { x: 5000, y: 5000 };
const SIZE = 240;
const PANEL_REACH = 700;

function square(reach: number) {
  return decodePath(
    blockPath(CENTRE.x - reach, CENTRE.y - reach, CENTRE.x + reach, CENTRE.y + reach),
  );
}

const panel = square(PANEL_REACH);

function piecesLeftBy(cuts: Shape) {
  return difference(panel, cuts, FillRule.NonZero).filter(isPositive).length;
}

describe.each([...MOTIFS, ...PUNCH_SHAPES])('the $id punch', ({ id }) => {
  const stamp = stampMotif(id, CENTRE, SIZE);

  test('cuts nothing loose', () => {
    expect(piecesLeftBy(stamp)).toBe(1);
  });

  test('cuts where it is struck, at about its size', () => {
    const box = boxAround(stamp.flat());

    expect(boxContains(boxAbout(CENTRE, 0.6 * SIZE), box)).toBe(true);
    expect(Math.max(box.width, box.height)).toBeGreaterThan(0.8 * SIZE);
  });
});

describe.each(MOTIFS)('the $id lattice', ({ id }) => {
  const cuts = fillWithLattice(id, panel, SIZE).flat();

  test('cuts nothing loose', () => {
    expect(piecesLeftBy(cuts)).toBe(1);
  });

  test('lets light through a fifth of its area or more', () => {
    expect(areaPathsD(cuts) / areaPathsD(panel)).toBeGreaterThan(0.2);
  });

  test('leaves a rim round its area', () => {
    const field = boxAbout(CENTRE, PANEL_REACH - LATTICE_RIM);

    expect(boxContains(field, boxAround(cuts.flat()))).toBe(true);
  });

  test('leaves a rim round a hole in its area', () => {
    const holed = difference(panel, square(200), FillRule.NonZero);

    const roundHole = fillWithLattice(id, holed, SIZE).flat();

    expect(intersect(roundHole, square(200 + LATTICE_RIM), FillRule.NonZero)).toEqual([]);
  });
});

test('an area no wider than its rim takes no lattice', () => {
  expect(fillWithLattice('coin', square(LATTICE_RIM), SIZE)).toEqual([]);
});
