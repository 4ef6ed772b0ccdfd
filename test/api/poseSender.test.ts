import { createPoseSender } from '@/api/rooms/poseSender';
import { REST_POSE } from '@/domain/puppet/skeleton';

jest.useFakeTimers();

function offerForTenSeconds(frameMs: number, xAt: (share: number) => number) {
  const sent = [];
  const sender = createPoseSender((pose) => sent.push(pose));
  for (let nowMs = 0; nowMs < 10_000; nowMs += frameMs) {
    sender.offer({ ...REST_POSE, x: xAt(nowMs / 10_000) });
    jest.advanceTimersByTime(frameMs);
  }
  return { sent, sender };
}

test.each([8, 11, 17])('at a frame every %d ms, 14 to 15 poses go out a second', (frameMs) => {
  const { sent } = offerForTenSeconds(frameMs, (share) => share);

  expect(sent.length).toBeGreaterThanOrEqual(140);
  expect(sent.length).toBeLessThanOrEqual(151);
});

test('a still puppet is sent about once a second', () => {
  expect(offerForTenSeconds(17, () => 0.5).sent).toHaveLength(10);
});

test('the last pose of a movement always goes', () => {
  const { sent, sender } = offerForTenSeconds(17, (share) => share / 2);

  sender.offer({ ...REST_POSE, x: 0.9 });
  sender.offer({ ...REST_POSE, x: 1 });
  jest.advanceTimersByTime(100);

  expect(sent.at(-1).x).toBe(1);
});
