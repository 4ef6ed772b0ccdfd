import fc from 'fast-check';
import { distance } from '@/domain/points';
import { placePoint, poseFigure, rigOf } from '@/domain/puppet/posing';
import { FIGURE_SIZE, PARENT_KINDS, REST_POSE } from '@/domain/puppet/skeleton';
import type { Facing, JointAngles } from '@/types/pose';
import { PART_KINDS } from '@/types/puppet';
import { blockFigure, blockPath } from '../../support/blockFigure';

const rig = rigOf(blockFigure());
const anyAngle = fc.integer({ min: -75, max: 75 });
const anyPose = fc
  .record({
    angles: fc.record(Object.fromEntries(PART_KINDS.map((kind) => [kind, anyAngle]))),
    facing: fc.constantFrom<Facing>(1, -1),
    headTurned: fc.boolean(),
  })
  .map((pose) => ({ ...REST_POSE, ...pose, angles: pose.angles as JointAngles }));

test('every joint holds together in any pose', () => {
  const holdsTogether = fc.property(anyPose, fc.constantFrom(...PART_KINDS), (pose, kind) => {
    const { parts } = poseFigure(rig, pose);
    const onPart = placePoint(parts[kind], rig.pivots[kind]);
    const onParent = placePoint(parts[PARENT_KINDS[kind] ?? kind], rig.pivots[kind]);
    expect(distance(onPart, onParent)).toBeCloseTo(0);
  });
  fc.assert(holdsTogether, { seed: 1 });
});

test('an upright figure that faces left mirrors one that faces right', () => {
  const mirrors = fc.property(anyPose, (pose) => {
    const upright = { ...pose, angles: { ...pose.angles, torso: 0 } };
    const right = poseFigure(rig, { ...upright, facing: 1 }).nearHand;
    const left = poseFigure(rig, { ...upright, facing: -1 }).nearHand;
    expect(distance(left, { x: FIGURE_SIZE - right.x, y: right.y })).toBeCloseTo(0);
  });
  fc.assert(mirrors, { seed: 2 });
});

const tilted = (torso: number, facing: Facing = 1) =>
  poseFigure(rig, { ...REST_POSE, facing, angles: { ...REST_POSE.angles, torso } }).parts;

test.each([1, -1] as const)('a clockwise tilt takes the head right when facing %d', (facing) => {
  expect(tilted(30, facing).head.at.x).toBeGreaterThan(tilted(0, facing).head.at.x);
});

test('a bow leaves the waist where it was', () => {
  expect(distance(tilted(60).legs.at, tilted(0).legs.at)).toBeCloseTo(0);
});

test('at rest one hand is before the chest and the other behind it', () => {
  const { nearHand, farHand } = poseFigure(rig, REST_POSE);

  expect(nearHand.x).toBeGreaterThan(6000);
  expect(farHand.x).toBeLessThan(4000);
});

test('the hand is the end of the forearm that is furthest from the elbow', () => {
  expect(rig.nearHand).toEqual({ x: 5000, y: 7000 });
});

test('a sword that reaches further than the hand is not taken for it', () => {
  const armAndSword = blockPath(4800, 4800, 5200, 7000) + blockPath(3000, 6700, 9000, 6800);

  const { nearHand } = rigOf(blockFigure({ forearmR: { outlinePath: armAndSword } }));

  expect(nearHand).toEqual({ x: 5000, y: 7000 });
});

test('a forearm that was drawn level has its hand at the far end', () => {
  const levelArm = blockPath(4800, 4800, 7000, 5200);

  const { nearHand } = rigOf(blockFigure({ forearmR: { outlinePath: levelArm } }));

  expect(nearHand).toEqual({ x: 7000, y: 5000 });
});
