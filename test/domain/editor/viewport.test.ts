import fc from 'fast-check';
import { fitViewport, pinch, toFigure } from '@/domain/editor/viewport';
import { distance } from '@/domain/points';

const framing = {
  part: { x: 4000, y: 2000, width: 2000, height: 4000 },
  frame: { x: 0, y: 0, width: 300, height: 400 },
};
const fitted = fitViewport(framing);
const fingersApart = (gap: number) => [
  { x: 150 - gap / 2, y: 150 },
  { x: 150 + gap / 2, y: 150 },
];

test('the hide stays under two fingers as they spread', () => {
  const [from, to] = [fingersApart(40), fingersApart(120)];

  const zoomed = pinch(fitted, from, to, framing);

  expect(distance(toFigure(zoomed, to[0]), toFigure(fitted, from[0]))).toBeCloseTo(0);
});

test.each([
  [300, 10],
  [1, 1],
])('fingers that go from 10 to %d apart zoom %d times', (gap, zoom) => {
  expect(pinch(fitted, fingersApart(10), fingersApart(gap), framing).scale).toBeCloseTo(
    zoom * fitted.scale,
  );
});

test('no pinch can push the part out of sight', () => {
  const finger = fc.record({
    x: fc.integer({ min: -900, max: 900 }),
    y: fc.integer({ min: -900, max: 900 }),
  });
  const staysInSight = fc.property(
    fc.tuple(finger, finger),
    fc.tuple(finger, finger),
    (from, to) => {
      const middle = toFigure(pinch(fitted, from, to, framing), { x: 150, y: 200 });
      return Math.abs(middle.x - 5000) < 1001 && Math.abs(middle.y - 4000) < 2001;
    },
  );
  fc.assert(staysInSight, { seed: 1 });
});
