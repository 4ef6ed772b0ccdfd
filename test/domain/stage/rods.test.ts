import { REST_POSE } from '@/domain/puppet/skeleton';
import { homePose } from '@/domain/stage/homePose';
import { createRods } from '@/domain/stage/rods';

function aimAndWait(changes: object, frames: number, rods = createRods(REST_POSE)) {
  rods.aim({ ...REST_POSE, ...changes }, 0);
  return Array.from({ length: frames }, () => rods.step(16)).at(-1)!;
}

const LIFTED_ARM = { angles: { ...REST_POSE.angles, upperArmR: -40 } };

test('a forearm trails its upper arm', () => {
  expect(aimAndWait(LIFTED_ARM, 2).angles.forearmR).toBeGreaterThan(20);
});

test('a forearm settles once its upper arm is still', () => {
  expect(aimAndWait(LIFTED_ARM, 150).angles.forearmR).toBeCloseTo(0, 1);
});

test('the skirt sways back as the figure walks on', () => {
  expect(aimAndWait({ x: 0.7 }, 5).angles.legs).toBe(8);
});

test.each([
  [0.4, 1],
  [0.3, -1],
])('backing from 0.5 to %d leaves the figure facing %d', (x, facing) => {
  expect(aimAndWait({ x }, 30).facing).toBe(facing);
});

test('the tilt on screen is the hand’s, after the figure has turned round too', () => {
  const pose = aimAndWait({ x: 0.1, angles: { ...REST_POSE.angles, torso: 30 } }, 30);

  expect([pose.facing, pose.angles.torso]).toEqual([-1, 30]);
});

test('roles start spread out and facing the centre', () => {
  const poses = [0, 1, 2, 3].map((place) => homePose(place, 4));

  expect(poses.map(({ x, facing }) => [Math.round(x * 3), facing])).toEqual([
    [0, 1],
    [1, 1],
    [2, -1],
    [3, -1],
  ]);
});
