import fc from 'fast-check';
import { createPoseMapper } from '@/domain/hand/poseMapper';
import { FRAME, madeUpHand, type HandShape } from '@/test/fakes/madeUpHand';

function startMapper(smoothing = 0, framesASecond = 30) {
  const mapper = createPoseMapper(smoothing);
  let frame = 0;
  return function show(hand: HandShape | null, durationMs = 1000 / framesASecond) {
    const steps = Array.from({ length: Math.round((durationMs * framesASecond) / 1000) }, () =>
      mapper.step({
        landmarks: hand && madeUpHand(hand),
        frame: FRAME,
        timeMs: Math.round((++frame * 1000) / framesASecond),
      }),
    );
    return { ...steps.at(-1)!.pose, isResting: steps.at(-1)!.isResting };
  };
}

test('the wrist places the puppet', () => {
  expect(startMapper()({ at: { x: 0.25, y: 0.75 } })).toMatchObject({
    x: expect.closeTo(0.25),
    y: expect.closeTo(0.75),
  });
});

test.each([
  [30, 30],
  [-30, -30],
  [95, 75],
])('a hand tilted by %d° tilts the torso by %d°', (tilt, torso) => {
  expect(startMapper()({ tilt }).angles.torso).toBeCloseTo(torso);
});

test.each(['left', 'right'] as const)(
  'spreading the %s index finger lifts only the near arm',
  (side) => {
    expect(startMapper()({ side, indexSpread: 10 }).angles).toMatchObject({
      upperArmR: expect.closeTo(-30),
      upperArmL: expect.closeTo(0),
    });
  },
);

test('spreading the little finger lifts only the far arm', () => {
  expect(startMapper()({ littleSpread: 10 }).angles).toMatchObject({
    upperArmL: expect.closeTo(20),
    upperArmR: expect.closeTo(0),
  });
});

test('a finger that flicks for one frame swings its arm by no more than 20°', () => {
  const show = startMapper();
  show({});

  expect(show({ indexSpread: 25 }).angles.upperArmR).toBeCloseTo(-20, 0);
});

test('no hand takes a joint past 75°', () => {
  const degrees = fc.integer({ min: -110, max: 110 });
  const staysInRange = fc.property(
    fc.record({ tilt: degrees, indexSpread: degrees, littleSpread: degrees }),
    (hand) => Object.values(startMapper()(hand).angles).every((angle) => Math.abs(angle) <= 75),
  );
  fc.assert(staysInRange, { seed: 1 });
});

describe('the head', () => {
  test('turns once for a pinch, however long it is held', () => {
    expect(startMapper()({ grip: 'pinch' }, 2000).headTurned).toBe(true);
  });

  test('turns back at the next pinch', () => {
    const show = startMapper();
    show({ grip: 'pinch' }, 300);
    show({}, 300);

    expect(show({ grip: 'pinch' }, 300).headTurned).toBe(false);
  });

  test('does not turn for a fist', () => {
    expect(startMapper()({ grip: 'fist' }, 2000).headTurned).toBe(false);
  });

  test('does not turn when the fingers only brush', () => {
    expect(startMapper()({ grip: 'pinch' }, 67).headTurned).toBe(false);
  });
});

describe('smoothing', () => {
  function tiltAfter(durationMs: number, smoothing: number, framesASecond = 30) {
    const show = startMapper(smoothing, framesASecond);
    show({});
    return show({ tilt: 40 }, durationMs).angles.torso;
  }

  test('moves a pose by 1 − smoothing of the way in a frame', () => {
    expect(tiltAfter(33, 0.75)).toBeCloseTo(10, 0);
  });

  test('of 1 does not freeze the puppet', () => {
    expect(tiltAfter(33, 1)).toBeCloseTo(2, 0);
  });

  test('lags no more at 10 frames a second than at 30', () => {
    expect(tiltAfter(200, 0.75, 10)).toBeCloseTo(tiltAfter(200, 0.75, 30));
  });
});

describe('when the hand goes', () => {
  function after(durationMs: number) {
    const show = startMapper();
    show({ tilt: 40 });
    return show(null, durationMs);
  }

  test('the pose holds for a second', () => {
    expect(after(967).angles.torso).toBeCloseTo(40);
  });

  test('it then eases to rest', () => {
    expect([after(1100), after(3000)].map(({ angles }) => Math.round(angles.torso))).toEqual([
      21, 0,
    ]);
  });
});
