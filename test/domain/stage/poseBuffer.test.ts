import fc from 'fast-check';
import { REST_POSE } from '@/domain/puppet/skeleton';
import { createPoseBuffer, type PoseBuffer } from '@/domain/stage/poseBuffer';

const STEP_MS = 70;
const at = (x: number) => ({ ...REST_POSE, x });

/** A puppet whose x is the time at which it was sent. Returns when the last pose arrived. */
function walk(buffer: PoseBuffer, fromMs: number, count: number, lateness = (_: number) => 0) {
  let nowMs = 0;
  for (let index = 0; index < count; index++) {
    const sentAtMs = fromMs + index * STEP_MS;
    nowMs = Math.max(nowMs, sentAtMs + lateness(index));
    buffer.add(at(sentAtMs), sentAtMs, nowMs);
    buffer.read(nowMs);
  }
  return nowMs;
}

const delayAt = (buffer: PoseBuffer, nowMs: number) => nowMs - buffer.read(nowMs)!.x;

test('there is no pose before the first one arrives', () => {
  expect(createPoseBuffer().read(0)).toBeNull();
});

test('a frame between two poses lies between them', () => {
  const buffer = createPoseBuffer();
  buffer.add(at(0), 0, 0);
  buffer.add({ ...at(1), y: 0, angles: { ...REST_POSE.angles, torso: 40 } }, 100, 100);

  expect(buffer.read(125)).toMatchObject({ x: 0.25, y: 0.75, angles: { torso: 10 } });
});

test('the last pose is kept when poses stop', () => {
  const buffer = createPoseBuffer();
  const lastMs = walk(buffer, 0, 5);

  expect(buffer.read(60_000)).toEqual(at(lastMs));
});

test('a steady link is one pose behind', () => {
  const buffer = createPoseBuffer();

  expect(delayAt(buffer, walk(buffer, 0, 50))).toBeCloseTo(STEP_MS);
});

test('an uneven link gets just enough extra delay', () => {
  const buffer = createPoseBuffer();
  const nowMs = walk(buffer, 0, 50, (index) => (index % 2) * 60);

  expect(delayAt(buffer, nowMs)).toBeCloseTo(STEP_MS + 60);
});

test('the delay shrinks again once the link is steady', () => {
  const buffer = createPoseBuffer();
  walk(buffer, 0, 50, (index) => (index % 2) * 60);

  expect(delayAt(buffer, walk(buffer, 50 * STEP_MS, 150))).toBeCloseTo(STEP_MS);
});

test('poses held up for three seconds are skipped, not replayed', () => {
  const buffer = createPoseBuffer();
  const nowMs = walk(buffer, 0, 93, (index) => (index === 50 ? 3_000 : 0));

  expect(delayAt(buffer, nowMs)).toBeLessThan(300);
});

test('a puppet that stood still sets off from where it stood', () => {
  const buffer = createPoseBuffer();
  buffer.add(at(0), 0, 0);
  buffer.add(at(1), 5_000, 5_000);

  expect(buffer.read(5_000)!.x).toBeCloseTo(0);
  expect(buffer.read(5_033)!.x).toBeCloseTo(0.5, 1);
});

test('a sender whose clock starts again is followed at once', () => {
  const buffer = createPoseBuffer();
  const nowMs = walk(buffer, 900_000, 10);

  buffer.add(at(0.3), 20, nowMs + 1_000);

  expect(buffer.read(nowMs + 1_000)).toEqual(at(0.3));
});

test('the gap between two phones’ clocks changes nothing', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), (gapMs) => {
      const buffer = createPoseBuffer();
      buffer.add(at(0), gapMs, 0);
      buffer.add(at(1), gapMs + 100, 100);
      expect(buffer.read(150)!.x).toBeCloseTo(0.5);
    }),
    { seed: 1 },
  );
});

test('a puppet walking forwards never steps back, however late its poses are', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(2_000), { minLength: 30, maxLength: 30 }), (lateness) => {
      const buffer = createPoseBuffer();
      let nowMs = 0;
      const shown = lateness.map((lateMs, index) => {
        nowMs = Math.max(nowMs, index * STEP_MS + lateMs);
        buffer.add(at(index), index * STEP_MS, nowMs);
        return buffer.read(nowMs)!.x;
      });
      expect(shown).toEqual([...shown].sort((a, b) => a - b));
    }),
    { seed: 1 },
  );
});
