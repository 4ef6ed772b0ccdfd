import { shortcutFor } from '@/domain/editor/shortcuts';
import { guidesOf, traceAll, untracedGuides } from '@/domain/editor/tracing';
import { DYES } from '@/domain/puppet/dyes';
import { hideOf } from '@/domain/puppet/hide';
import { shapeHolds } from '@/domain/puppet/patch';
import { decodePath } from '@/domain/puppet/path';
import { TEMPLATES, traditionalFigure } from '@/domain/puppet/templates';
import { loopRound, openWorkbench } from '@/test/support/workbench';
import type { MakingStep } from '@/types/puppet';

const openScholar = (step: MakingStep, parts?) =>
  openWorkbench(step, { templateId: 'scholar', kind: 'legs', parts });

function takeShortcut(step: MakingStep, bench) {
  const { work, kinds } = shortcutFor(step, bench.piece(), bench.allParts())!;
  kinds.forEach((kind) => bench.doWork(work, kind));
}

test('Trace cuts the tapped group and no other', () => {
  const bench = openScholar('carving');
  const guides = guidesOf(bench.piece());
  const { group, shape } = guides.at(-1)!;

  bench.stroke({ tool: 'trace' }, [shape[0][0].x, shape[0][0].y]);

  expect(untracedGuides(bench.piece())).toEqual(guides.filter((guide) => guide.group !== group));
});

test.each(TEMPLATES)('the shortcuts turn the $name into the finished figure', (template) => {
  let parts;
  for (const step of ['carving', 'colouring'] as const) {
    const bench = openWorkbench(step, { templateId: template.id, parts });
    takeShortcut(step, bench);
    takeShortcut(step, bench);
    parts = bench.allParts();
  }

  expect(parts).toEqual(traditionalFigure(template));
});

test.each(TEMPLATES)('the $name’s carved forearm can be copied to the other arm', ({ id }) => {
  const bench = openWorkbench('carving', { templateId: id, kind: 'forearmR' });
  bench.doWork(traceAll);

  bench.copyToTwin();

  expect(bench.holeCount()).toBeGreaterThan(10);
});

function finishAround(step: MakingStep, kit: object) {
  const bench = openScholar(step);
  bench.stroke(kit, [4400, 8300], [5700, 8300]);
  const own = bench.part();
  bench.choosePart('head');
  takeShortcut(step, bench);
  takeShortcut(step, bench);
  bench.choosePart('legs');
  return { own, finished: bench.part() };
}

test('colouring the rest goes beneath the maker’s own dye', () => {
  const { own, finished } = finishAround('colouring', { tool: 'brush' });

  expect(finished.fills).toEqual([...traditionalFigure(TEMPLATES[0]).at(-1).fills, ...own.fills]);
});

test('carving the rest goes round the maker’s own cut', () => {
  const { own, finished } = finishAround('carving', { tool: 'knife' });

  const opening = hideOf(finished).openings.find(({ cuts }) =>
    cuts.some(({ path }) => path === own.cutPaths[0]),
  );
  expect(opening.cuts).toHaveLength(1);
  expect(finished.cutPaths.length).toBeGreaterThan(100);
});

test('Fill dyes a tapped zone, and not the zones that lie over it', () => {
  const bench = openScholar('colouring');
  const { pivotX, pivotY } = bench.part();

  bench.stroke({ tool: 'fill' }, [pivotX + 400, pivotY + 700]);

  const dyed = decodePath(bench.part().fills[0].path);
  const isDyedAt = (x: number, y: number) => shapeHolds(dyed, { x, y });
  expect([isDyedAt(pivotX + 400, pivotY + 700), isDyedAt(pivotX, pivotY + 100)]).toEqual([
    true,
    false,
  ]);
});

test('Fill dyes the whole of a part that has no zones', () => {
  const bench = openWorkbench('colouring');

  bench.stroke({ tool: 'fill' }, [4100, 2300]);

  expect(shapeHolds(decodePath(bench.part().fills[0].path), { x: 5900, y: 6400 })).toBe(true);
});

test('dyeing one zone over and over keeps only its last dye', () => {
  const bench = openWorkbench('colouring');

  for (const dye of Object.values(DYES)) bench.stroke({ tool: 'fill', dye }, [4100, 2300]);

  expect(bench.part().fills).toMatchObject([{ color: DYES.white }]);
});

test('a redrawn part offers only the guides that lie inside it', () => {
  const pattern = openScholar('pattern');
  pattern.stroke({ tool: 'outline' }, ...loopRound([5000, 6000], 1000));

  const guides = guidesOf(openScholar('carving', pattern.allParts()).piece());

  expect(Math.max(...guides.map(({ box }) => box.y + box.height))).toBeCloseTo(6900, -2.3);
});
