import { MAX_PART_BYTES } from '@/domain/puppet/schema';
import { blockFigure } from '@/test/support/blockFigure';
import { DOT, KNIFE, loopRound, openWorkbench } from '@/test/support/workbench';

const MEND = { tool: 'mend' } as const;
const LATTICE = { tool: 'lattice', lattice: 'coin', size: 'medium' } as const;

let bench: ReturnType<typeof openWorkbench>;
beforeEach(() => (bench = openWorkbench('carving')));

describe('the knife', () => {
  test.each([
    ['fine', true],
    ['broad', false],
  ] as const)('when %s, leaves hide 30 units from its line: %s', (size, isLeft) => {
    bench.stroke({ ...KNIFE, size }, [4400, 4000], [5600, 4000]);

    expect([bench.hasHideAt(5000, 4000), bench.hasHideAt(5000, 4030)]).toEqual([false, isLeft]);
  });

  test('drops a piece that it has cut right round', () => {
    bench.stroke(KNIFE, ...loopRound([5000, 4500], 300));

    expect(bench.hasHideAt(5000, 4500)).toBe(false);
  });

  test('closes a loop that ends where it began', () => {
    bench.stroke(KNIFE, [5000, 4200], [5300, 4200], [5000, 4800], [4700, 4200], [4980, 4200]);

    expect(bench.hasHideAt(5000, 4400)).toBe(false);
  });

  test('drops a corner that it has cut off, with the holes in it', () => {
    bench.stroke(DOT, [4150, 6350]);
    bench.stroke(KNIFE, [3800, 5600], [4900, 6700]);

    expect([bench.hasHideAt(4050, 6450), bench.holeCount()]).toEqual([false, 0]);
  });

  test('makes no undo step where there is no hide', () => {
    bench.stroke(KNIFE, [1000, 1000], [1500, 1500]);

    expect(bench.saved).toEqual([]);
  });

  test.each([
    ['goes through a joint', 6000],
    ['would part two joints', 4500],
  ])('refuses a cut that %s', (reason, y) => {
    bench.stroke(KNIFE, [3700, y], [6300, y]);

    expect([bench.refusal(), bench.saved]).toEqual([expect.stringContaining(reason), []]);
  });

  test('refuses a cut on a part that is full', () => {
    const fills = [{ path: 'M'.repeat(MAX_PART_BYTES - 100), color: '#000000' }];
    bench = openWorkbench('carving', { parts: blockFigure({ torso: { fills } }) });

    bench.stroke(KNIFE, [4400, 4000], [5000, 4300], [5600, 4000]);

    expect([bench.refusal(), bench.saved]).toEqual([expect.stringContaining('1.5 MB'), []]);
  });
});

describe('undo', () => {
  test('brings a fallen piece back in the same step as its cut', () => {
    bench.stroke(KNIFE, ...loopRound([5000, 4500], 300));

    bench.undo();

    expect(bench.holeCount()).toBe(0);
  });

  test('goes back 50 steps and no further', () => {
    for (let hole = 0; hole < 55; hole++)
      bench.stroke(DOT, [4200 + (hole % 8) * 200, 3600 + (hole >> 3) * 200]);

    for (let step = 0; step < 55; step++) bench.undo();

    expect(bench.holeCount()).toBe(5);
  });

  test('is kept for each part while another is worked on', () => {
    bench.stroke(DOT, [5000, 4500]);
    bench.choosePart('legs');
    bench.stroke(DOT, [5000, 8000]);
    bench.choosePart('torso');

    bench.undo();

    expect(bench.allParts().filter(({ cutPaths }) => cutPaths.length > 0)).toMatchObject([
      { kind: 'legs' },
    ]);
  });

  test('is saved like any other change', () => {
    bench.stroke(DOT, [5000, 4500]);

    bench.undo();

    expect(bench.saved.at(-1)).toMatchObject({ kind: 'torso', cutPaths: [] });
  });
});

describe('Mend', () => {
  test('closes an early cut and leaves the later ones', () => {
    bench.stroke(DOT, [4500, 4500]);
    bench.stroke(DOT, [5500, 4500]);

    bench.stroke(MEND, [4500, 4600]);

    expect([bench.hasHideAt(4500, 4500), bench.hasHideAt(5500, 4500)]).toEqual([true, false]);
  });

  test('puts back a large fallen piece from a tap in its middle', () => {
    bench.stroke(KNIFE, ...loopRound([5000, 4500], 700));

    bench.stroke(MEND, [5000, 4500]);

    expect(bench.holeCount()).toBe(0);
  });
});

describe('Lattice', () => {
  const holesAlong = (from: number, to: number, y: number) =>
    Array.from({ length: to - from }, (_, step) => bench.hasHideAt(from + step, y)).includes(false);

  test('fills a drawn loop and nothing outside it', () => {
    bench.stroke(LATTICE, ...loopRound([5000, 4500], 500));

    expect([holesAlong(4500, 5500, 4500), holesAlong(4001, 4530, 4500)]).toEqual([true, false]);
  });

  test('leaves a rim round a part that it fills', () => {
    bench.stroke(LATTICE, [4500, 4500]);

    expect([holesAlong(4001, 5999, 2300), holesAlong(4001, 5999, 2230)]).toEqual([true, false]);
  });

  test('keeps clear of an earlier cut, so that it frees no hide', () => {
    bench.stroke(KNIFE, [4100, 4500], [5900, 4500]);

    bench.stroke(LATTICE, [4500, 4000]);

    expect(bench.holeCount()).toBe(bench.part().cutPaths.join('').split('z').length - 1);
  });

  test('says so when there is no room', () => {
    bench.stroke(LATTICE, ...loopRound([3950, 4500], 100));

    expect(bench.refusal()).toMatch('needs more uncut hide');
  });
});

test('an arm’s cuts are copied to the other arm, at the same place from its pivot', () => {
  const parts = blockFigure({ upperArmL: { pivotY: 3200 } });
  bench = openWorkbench('carving', { kind: 'upperArmR', parts });
  bench.stroke(DOT, [5000, 4000]);

  bench.copyToTwin();

  expect([bench.part().kind, bench.hasHideAt(5000, 4200)]).toEqual(['upperArmL', false]);
});
