import { decodePath } from '@/domain/puppet/path';
import { blockFigure, blockPath } from '@/test/support/blockFigure';
import { loopRound, openWorkbench, type Spot } from '@/test/support/workbench';

const OUTLINE = { tool: 'outline' } as const;
const THREE_SIDES: Spot[] = [
  [4300, 2000],
  [4300, 6600],
  [5700, 6600],
  [5700, 2000],
];

const openUndrawn = () =>
  openWorkbench('pattern', { parts: blockFigure({ torso: { outlinePath: '' } }) });

test('an open line closes itself', () => {
  const bench = openUndrawn();

  bench.stroke(OUTLINE, ...THREE_SIDES);

  expect(bench.hasHideAt(5000, 2100)).toBe(true);
});

test('a shaky line is smoothed', () => {
  const bench = openUndrawn();
  const shakySide = Array.from({ length: 90 }, (_, step): Spot => [
    4300 + (step % 2) * 10,
    2000 + step * 50,
  ]);

  bench.stroke(OUTLINE, ...shakySide, ...THREE_SIDES.slice(1));

  const [ring] = decodePath(bench.part().outlinePath);
  expect(ring.filter(({ x, y }) => x < 4400 && y > 2400 && y < 6200)).toEqual([]);
});

test.each<[string, Spot[]]>([
  ['only a dot', [[5000, 2600]]],
  [
    'only a dot or a line',
    [
      [5000, 2000],
      [5000, 6600],
    ],
  ],
  ['misses a joint', loopRound([5000, 2800], 700)],
])('an outline that is refused says "%s"', (reason, spots) => {
  const bench = openUndrawn();

  bench.stroke(OUTLINE, ...spots);

  expect([bench.refusal(), bench.part().outlinePath]).toEqual([
    expect.stringContaining(reason),
    '',
  ]);
});

test('a redrawn part keeps its cuts', () => {
  const bench = openWorkbench('pattern', {
    parts: blockFigure({ torso: { cutPaths: [blockPath(4900, 4400, 5100, 4600)] } }),
  });

  bench.stroke(OUTLINE, ...THREE_SIDES);

  expect([bench.hasHideAt(5000, 2100), bench.holeCount()]).toEqual([true, 1]);
});

test('an outline that the part’s cuts would split is refused', () => {
  const bench = openWorkbench('pattern', {
    parts: blockFigure({ torso: { cutPaths: [blockPath(4100, 4400, 5900, 4500)] } }),
  });

  bench.stroke(OUTLINE, ...THREE_SIDES);

  expect(bench.refusal()).toMatch('split');
});
