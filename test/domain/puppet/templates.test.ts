import { areaPathsD, difference, FillRule, isPositive } from 'clipper2-ts';
import { boxContains } from '@/domain/boxes';
import { boxAround } from '@/domain/points';
import { remainingHide } from '@/domain/puppet/hide';
import { dot, place, toWholeNumbers } from '@/domain/puppet/motifs/blades';
import { shapeHolds } from '@/domain/puppet/patch';
import { decodePath } from '@/domain/puppet/path';
import { rigOf } from '@/domain/puppet/posing';
import { figureSchema } from '@/domain/puppet/schema';
import { FIGURE_SIZE, jointsOf, PARENT_KINDS, RIVET_RADIUS } from '@/domain/puppet/skeleton';
import { TEMPLATES, traditionalFigure } from '@/domain/puppet/templates';
import { defineTemplate } from '@/domain/puppet/templates/kit';
import type { Point, Shape } from '@/types/geometry';
import { PART_KINDS, type PartArt } from '@/types/puppet';
import type { PartPattern } from '@/types/template';

/** A disc this wide on both sides of a joint covers it at any angle. */
const JOINT_RADIUS = 120;

function holdsDisc(shape: Shape, centre: Point, radius: number) {
  return (
    difference(toWholeNumbers([dot(radius, centre, 24)]), shape, FillRule.NonZero).length === 0
  );
}

/** The box of each piece that a part's cuts leave, attached or not. */
function piecesOf({ outlinePath, cutPaths }: PartArt) {
  const left = difference(decodePath(outlinePath), cutPaths.flatMap(decodePath), FillRule.NonZero);
  return left.filter(isPositive).map(boxAround);
}

function sleeveOf({ zones, pivot }: PartPattern) {
  const sleeve = zones.filter(({ name }) => name === 'Sleeve').flatMap(({ shape }) => shape);
  return place(sleeve, { x: -pivot.x, y: -pivot.y });
}

test('a template draws nothing until it is used', () => {
  const draw = jest.fn();
  const drawings = {
    head: draw,
    torso: draw,
    upperArm: draw,
    forearm: draw,
    nearForearm: draw,
    legs: draw,
  };

  defineTemplate({
    id: 'monk',
    name: 'Monk',
    description: '',
    shoulderOffset: 0,
    stature: 1,
    ...drawings,
  });

  expect(draw).not.toHaveBeenCalled();
});

describe.each(TEMPLATES)('the $id', (template) => {
  const patterns = template.parts();
  const figure = traditionalFigure(template);
  const hides = Object.fromEntries(figure.map((part) => [part.kind, remainingHide(part)]));

  test('is a figure that can be saved and sent', () => {
    expect(figureSchema.safeParse(figure).error).toBeUndefined();
  });

  test('stays under 300 KB when finished', () => {
    expect(JSON.stringify(figure).length).toBeLessThan(300_000);
  });

  test('is richly carved', () => {
    const openings = Object.values(hides).flatMap(([, ...holes]) => holes);

    expect(openings.length).toBeGreaterThanOrEqual(template.id === 'clown' ? 250 : 600);
  });

  test('has a rod on each hand', () => {
    const { nearHand, farHand } = rigOf(figure);
    const zoneAt = ({ zones }: PartPattern, point: Point) =>
      zones.findLast(({ shape }) => shapeHolds(shape, point))?.name;

    expect(zoneAt(patterns.forearmR, nearHand)).toBe('Hand');
    expect(zoneAt(patterns.forearmL, farHand)).toBe('Hand');
  });

  test.each([
    ['upperArmL', 'upperArmR'],
    ['forearmL', 'forearmR'],
  ] as const)('has the same sleeve on %s and %s', (far, near) => {
    expect(sleeveOf(patterns[far])).not.toEqual([]);
    expect(sleeveOf(patterns[near])).toEqual(sleeveOf(patterns[far]));
  });

  test('opens no gap at a joint, however it is turned', () => {
    const gaping = PART_KINDS.filter((kind) => {
      const parent = PARENT_KINDS[kind];
      const sides = parent ? [patterns[kind], patterns[parent]] : [];
      return sides.some(({ outline }) => !holdsDisc([outline], patterns[kind].pivot, JOINT_RADIUS));
    });

    expect(gaping).toEqual([]);
  });

  describe.each(figure)('$kind', (part) => {
    const { outline, zones, guides } = patterns[part.kind];

    test('lies inside figure space', () => {
      const figureSpace = { x: 0, y: 0, width: FIGURE_SIZE, height: FIGURE_SIZE };

      expect(boxContains(figureSpace, boxAround(outline))).toBe(true);
    });

    test('is one piece when fully carved', () => {
      expect(piecesOf(part)).toHaveLength(1);
    });

    test('has guide groups that never meet, so any of them can be cut in any order', () => {
      const holesOfEachGroup = guides().flatMap(({ cuts }) =>
        difference([outline], cuts.flat(), FillRule.NonZero).slice(1),
      );

      expect(holesOfEachGroup.length).toBe(hides[part.kind].length - 1);
    });

    test('keeps hide round every rivet', () => {
      const joints = jointsOf(part.kind, figure);

      expect(joints.filter((joint) => !holdsDisc(hides[part.kind], joint, RIVET_RADIUS))).toEqual(
        [],
      );
    });

    test('names each guide group in one or two short words', () => {
      expect(guides()).not.toEqual([]);
      guides().forEach(({ name }) => expect(name).toMatch(/^[A-Z][a-z]{1,9}( [a-z]{2,6})?$/));
    });

    test('has no empty colour zone', () => {
      expect(zones.filter(({ shape }) => areaPathsD(shape) <= 0)).toEqual([]);
    });
  });
});
