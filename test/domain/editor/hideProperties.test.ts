import { areaPaths } from 'clipper2-ts';
import fc from 'fast-check';
import { remainingHide } from '@/domain/puppet/hide';
import { decodePath, encodePath } from '@/domain/puppet/path';
import { pieceLeftAt } from '@/domain/puppet/pieces';
import { partArtSchema } from '@/domain/puppet/schema';
import { pivotOf } from '@/domain/puppet/skeleton';
import { DOT, KNIFE, loopRound, openWorkbench, type Spot } from '@/test/support/workbench';
import { TOOL_SIZES } from '@/types/editor';
import type { PartArt } from '@/types/puppet';

type Bench = ReturnType<typeof openWorkbench>;

function figureOfEight([x, y]: Spot, reach: number): Spot[] {
  return Array.from({ length: 36 }, (_, step) => [
    x + reach * Math.sin(step / 5),
    y + (reach / 2) * Math.sin((2 * step) / 5),
  ]);
}

const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const spot = fc.tuple(between(3800, 6200), between(3200, 5800));
const size = fc.constantFrom(...TOOL_SIZES);
const stroke = (kit, way) =>
  fc.tuple(fc.record(kit), way).map(
    ([chosen, spots]) =>
      (bench: Bench) =>
        bench.stroke(chosen, ...spots),
  );
const knife = { tool: fc.constant('knife'), size };

const action = fc.oneof(
  stroke(knife, fc.array(spot, { minLength: 1, maxLength: 3 })),
  stroke(
    knife,
    fc.tuple(spot, between(80, 600)).map((loop) => loopRound(...loop)),
  ),
  stroke(
    knife,
    fc.tuple(spot, between(150, 700)).map((eight) => figureOfEight(...eight)),
  ),
  stroke(
    { tool: fc.constant('punch'), size, stamp: fc.constantFrom('dot', 'coin', 'keyFret') },
    fc.tuple(spot),
  ),
  stroke(
    { tool: fc.constant('lattice'), size },
    spot.map((centre) => loopRound(centre, 300)),
  ),
  stroke({ tool: fc.constant('mend') }, fc.tuple(spot)),
  fc.constantFrom(
    (bench: Bench) => bench.undo(),
    (bench: Bench) => bench.redo(),
  ),
);

const benches = fc
  .sample(fc.array(action, { minLength: 15, maxLength: 30 }), { seed: 1, numRuns: 60 })
  .map((actions) => {
    const bench = openWorkbench('carving');
    actions.forEach((act) => act(bench));
    return bench;
  });

const reopened = (part: PartArt) => partArtSchema.parse(JSON.parse(JSON.stringify(part)));
const ringsOf = (part: PartArt) =>
  remainingHide(part)
    .map((ring) => encodePath([ring]))
    .sort();

test('after any cuts, undos and mends, the saved part reopens as the same hide', () => {
  for (const bench of benches)
    expect(ringsOf(reopened(bench.saved.at(-1)!))).toEqual(ringsOf(bench.part()));
});

test('after any cuts, undos and mends, every joint is on the hide', () => {
  for (const bench of benches)
    expect(bench.piece().joints.filter(({ x, y }) => !bench.hasHideAt(x, y))).toEqual([]);
});

test('the hide is the piece that one whole-part difference leaves', () => {
  for (const part of benches.map((bench) => bench.part())) {
    const expected = pieceLeftAt(
      pivotOf(part),
      decodePath(part.outlinePath),
      part.cutPaths.flatMap(decodePath),
    );

    expect(areaPaths(remainingHide(part)) / areaPaths(expected)).toBeCloseTo(1, 3);
  }
});

test('a figure of eight over old holes leaves one opening, before and after reopening', () => {
  const bench = openWorkbench('carving');
  for (const x of [4400, 4650, 5000, 5350, 5600]) bench.stroke(DOT, [x, 4500]);

  bench.stroke(KNIFE, ...figureOfEight([5000, 4500], 600));

  expect([ringsOf(bench.part()).length, ringsOf(reopened(bench.part())).length]).toEqual([2, 2]);
});
