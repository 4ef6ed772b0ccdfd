import { BARE_HIDE, DYES } from '@/domain/puppet/dyes';
import { bakePart } from '@/drawing/bakeFigure';
import type { PartArt } from '@/types/puppet';
import { blockFigure, blockPath } from '../support/blockFigure';
import { brightness, readPixels } from '../support/pixels';

const EVERYWHERE = blockPath(0, 0, 10_000, 10_000);
const WINDOW = blockPath(4600, 7600, 5400, 8400);

function bakeLegs(changes: Partial<PartArt>, heightPx = 1000) {
  const legs = blockFigure({ legs: changes }).find(({ kind }) => kind === 'legs')!;
  const { image, box } = bakePart(legs, heightPx);
  const pixels = readPixels(image);
  const scale = pixels.width / box.width;
  return {
    all: pixels.all,
    at: (x: number, y: number) => pixels.at((x - box.x) * scale, (y - box.y) * scale),
  };
}

function dyed(...colors: string[]) {
  return { fills: colors.map((color) => ({ path: EVERYWHERE, color })) };
}

test('a cut stays clear under dye', () => {
  expect(bakeLegs({ ...dyed(DYES.red), cutPaths: [WINDOW] }).at(5000, 8000).alpha).toBe(0);
});

test('dye stays inside the outline', () => {
  expect(bakeLegs(dyed(DYES.red)).at(3985, 8000).alpha).toBe(0);
});

test('dye colours only the area that it was laid on', () => {
  const legs = bakeLegs({ fills: [{ path: WINDOW, color: DYES.green }] });

  expect(legs.at(5000, 8000).green).toBeGreaterThan(legs.at(5000, 8000).red);
  expect(legs.at(5000, 9000)).toEqual(bakeLegs({}).at(5000, 9000));
});

test('a later dye replaces an earlier one', () => {
  const redyed = bakeLegs(dyed(DYES.black, DYES.yellow));

  expect(redyed.at(5000, 8000)).toEqual(bakeLegs(dyed(DYES.yellow)).at(5000, 8000));
});

test('the colour of bare hide takes a dye off again', () => {
  expect(bakeLegs(dyed(DYES.red, BARE_HIDE)).at(5000, 8000)).toEqual(bakeLegs({}).at(5000, 8000));
});

test('hide has a grain', () => {
  const legs = bakeLegs({});
  const shades = [7000, 7400, 7800, 8200, 8600, 9000].map((y) => brightness(legs.at(5000, y)));

  expect(Math.max(...shades) - Math.min(...shades)).toBeGreaterThan(5);
});

test('the edge of a cut is darker than the hide was', () => {
  const edge = bakeLegs({ cutPaths: [WINDOW] }).at(4595, 8000);

  expect(brightness(edge)).toBeLessThan(brightness(bakeLegs({}).at(4595, 8000)) - 30);
});

test('slits finer than a pixel still let their share of the light through', () => {
  const slits = Array.from({ length: 100 }, (_, row) =>
    blockPath(4100, 6400 + row * 34, 5900, 6417 + row * 34),
  );
  const shareCut = (100 * 17 * 1800) / (2000 * 4500);
  const cover = (cutPaths: string[]) =>
    bakeLegs({ ...dyed(DYES.black), cutPaths }, 250)
      .all()
      .reduce((sum, { alpha }) => sum + alpha, 0);

  expect(cover(slits) / cover([])).toBeCloseTo(1 - shareCut, 1);
});

test('a part that has not been drawn yet is clear', () => {
  const opacities = bakeLegs({ outlinePath: '' })
    .all()
    .map(({ alpha }) => alpha);

  expect(Math.max(...opacities)).toBe(0);
});
