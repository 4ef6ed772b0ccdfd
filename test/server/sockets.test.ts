import fc from 'fast-check';
import { sampleScript } from '@/dev/samples/sampleScript';
import { sampleSnapshot } from '@/dev/samples/sampleSnapshot';
import { REQUEST_SCHEMAS } from '@/protocol/rooms';
import { eventually } from '@/test/support/eventually';
import { A_POSE, connectMember, openRoom, startServer } from '@/test/support/server';

test('a pose reaches the rest of its room and no other', async () => {
  const { url } = await startServer();
  const [ours, theirs] = await Promise.all([openRoom(url), openRoom(url)]);

  ours.guest.socket.emit('pose', A_POSE);

  await eventually(() => expect(ours.host.heard.poses).toHaveLength(1));
  await theirs.host.ask('room:ready');
  expect(theirs.host.heard.poses).toEqual([]);
});

test('the pose of a member who is alone reaches nobody', async () => {
  const { host, guest } = await openRoom((await startServer()).url);
  await guest.ask('room:leave');

  host.socket.emit('pose', A_POSE);

  await host.ask('room:ready');
  await guest.ask('room:leave');
  expect(guest.heard.poses).toEqual([]);
});

test('no malformed or ack-less message stops a show', async () => {
  const { host, guest } = await openRoom((await startServer()).url);
  const events = [
    ...Object.keys(REQUEST_SCHEMAS).filter((name) => name !== 'room:leave'),
    'pose',
    'other',
  ];

  for (const body of fc.sample(fc.jsonValue(), { seed: 1, numRuns: 40 })) {
    for (const event of events) guest.socket.emit(event, body, Buffer.from('x')).emit(event);
  }

  await guest.ask('room:ready');
  expect(await host.ask('room:start')).toEqual({});
});

test.each([
  ['room:create', { scriptSnapshot: { title: 'No roles' } }],
  ['room:join', { code: 123456 }],
  ['room:join', { code: 'ACDEFG', nickname: '影'.repeat(21) }],
  ['room:claimRole', { roleId: '../..' }],
])('%s with %j is a bad request', async (name, body) => {
  const member = await connectMember((await startServer()).url);

  expect(await member.ask(name, body)).toEqual({ error: 'bad_request' });
});

test('a script that is too large is refused with an answer', async () => {
  const host = await connectMember((await startServer()).url);
  const { scenes } = sampleScript({ scenes: Array(120).fill({ narration: '👨‍👩‍👧'.repeat(1000) }) });

  const answer = await host.ask('room:create', { scriptSnapshot: { ...sampleSnapshot(), scenes } });

  expect(answer).toEqual({ error: 'script_too_large' });
});

test('the older socket is closed when a member joins on a newer one', async () => {
  const { url } = await startServer();
  const { code, guest } = await openRoom(url);

  await (await connectMember(url, guest)).ask('room:join', { code });

  await eventually(() => expect(guest.socket.connected).toBe(false));
});

test('forty phones behind one address get into rooms, each after a slip of the finger', async () => {
  const { url } = await startServer();
  const rooms = await Promise.all(Array.from({ length: 10 }, () => openRoom(url)));

  const answers = await Promise.all(
    Array.from({ length: 40 }, async (_, index) => {
      const child = await connectMember(url);
      await child.ask('room:join', { code: '000000' });
      return child.ask('room:join', { code: rooms[index % 10].code });
    }),
  );

  expect(answers.filter((answer) => answer.error)).toEqual([]);
});

describe('once an address has guessed too many codes', () => {
  async function guessTooOften() {
    const { url } = await startServer({ limits: { failedJoinsInTenMinutes: 3 } });
    const room = await openRoom(url);
    const guesser = await connectMember(url);
    for (const code of ['000001', '000002', '000003']) await guesser.ask('room:join', { code });
    return { url, ...room };
  }

  test('a new token cannot try even the right one', async () => {
    const { url, code } = await guessTooOften();

    expect(await (await connectMember(url)).ask('room:join', { code })).toEqual({
      error: 'rate_limited',
    });
  });

  test('a member can still rejoin', async () => {
    const { url, code, guest } = await guessTooOften();

    expect(await (await connectMember(url, guest)).ask('room:join', { code })).toHaveProperty(
      'scriptSnapshot',
    );
  });
});

test('one member’s guesses do not lock out the others at that address', async () => {
  const { url } = await startServer({
    limits: { failedJoinsAMember: 2, failedJoinsInTenMinutes: 5 },
  });
  const { code } = await openRoom(url);
  const guesser = await connectMember(url);
  for (let guess = 0; guess < 10; guess++) await guesser.ask('room:join', { code: '000000' });

  expect(await (await connectMember(url)).ask('room:join', { code })).toHaveProperty(
    'scriptSnapshot',
  );
});
