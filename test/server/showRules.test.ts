import { ROOM_LIFETIME_MS } from '@/protocol/limits';
import { openRuledRoom, hero, refusal, rival, script } from '@/test/support/ruledRoom';
import { A_POSE } from '@/test/support/server';

let rooms, host, guest, join, seenByHost;

beforeEach(async () => {
  ({ rooms, host, guest, join, seenByHost } = await openRuledRoom());
});

describe('the show', () => {
  test.each([
    ['room:start', {}],
    ['room:scene', { sceneId: script.scenes[1].id }],
    ['room:remove', { memberId: 'anyone' }],
  ])('only the host may send %s', async (name, body) => {
    await expect(guest.ask(name, body)).rejects.toEqual(refusal('not_host'));
  });

  test('a host who is alone cannot start', async () => {
    await guest.ask('room:leave');

    await expect(host.ask('room:start')).rejects.toEqual(refusal('too_few_members'));
  });

  test('guests follow the host’s scene', async () => {
    await host.ask('room:start');
    await host.ask('room:scene', { sceneId: script.scenes[2].id });

    expect(guest.heard.state).toMatchObject({
      state: 'performing',
      currentSceneId: script.scenes[2].id,
    });
  });

  test('a scene from outside the script is refused', async () => {
    await expect(host.ask('room:scene', { sceneId: 'other' })).rejects.toEqual(
      refusal('bad_request'),
    );
  });
});

describe('poses', () => {
  beforeEach(() => guest.ask('room:claimRole', { roleId: rival.id }));

  test('a pose moves its sender’s role, whichever it names', () => {
    guest.sendPose({ ...A_POSE, memberId: host.memberId, roleId: hero.id });

    expect(host.heard.poses).toEqual([{ ...A_POSE, memberId: guest.memberId, roleId: rival.id }]);
  });

  test('a pose does not come back to its sender', () => {
    guest.sendPose(A_POSE);

    expect(guest.heard.poses).toEqual([]);
  });

  test('a member with no role moves nothing', () => {
    host.sendPose(A_POSE);

    expect(guest.heard.poses).toEqual([]);
  });

  test('joints are held to 75 degrees', () => {
    guest.sendPose({ ...A_POSE, angles: { torso: -170 } });

    expect(host.heard.poses[0].angles).toEqual({ torso: -75 });
  });

  test.each([
    { sentASecond: 15, relayed: 150 },
    { sentASecond: 100, relayed: 165 },
  ])('of $sentASecond poses a second for 10 s, $relayed go on', ({ sentASecond, relayed }) => {
    for (let count = 0; count < 10 * sentASecond; count++) {
      guest.sendPose(A_POSE);
      rooms.pass(1000 / sentASecond);
    }

    expect(host.heard.poses).toHaveLength(relayed);
  });

  test('a replaced connection moves nothing', async () => {
    await join(guest.phone);

    guest.sendPose(A_POSE);

    expect(host.heard.poses).toEqual([]);
  });
});

describe('silence', () => {
  test('a member who only waits stays connected', () => {
    rooms.pass(60_000);

    expect(seenByHost(guest).connected).toBe(true);
  });

  test.each([
    [9_900, true],
    [10_000, false],
  ])('after %d ms of silence, connected is %s', (silenceMs, connected) => {
    guest.phone.loseNetwork();
    rooms.pass(silenceMs);

    expect(seenByHost(guest).connected).toBe(connected);
  });

  test('a member who comes back regains their role', async () => {
    await guest.ask('room:claimRole', { roleId: rival.id });
    guest.phone.loseNetwork();
    rooms.pass(60_000);
    guest.phone.regainNetwork();

    await join(guest.phone);

    expect(seenByHost(guest)).toMatchObject({ connected: true, roleId: rival.id });
  });

  test('a lobby waits for a host who spends two minutes in another app', async () => {
    host.phone.loseNetwork();
    rooms.pass(125_000);
    host.phone.regainNetwork();

    expect((await join(host.phone)).heard.state.hostId).toBe(host.memberId);
  });

  test('a show ends when its host has been silent for 8.5 s', async () => {
    await host.ask('room:start');
    host.phone.loseNetwork();
    rooms.pass(8_500);

    expect(guest.heard.ended.reason).toBe('host_lost');
  });
});

describe('the end', () => {
  test('the room ends at once when the host leaves', async () => {
    await host.ask('room:leave');

    expect(guest.heard.ended.reason).toBe('host_left');
  });

  test('the code expires with the room', async () => {
    await host.ask('room:leave');

    await expect(join()).rejects.toEqual(refusal('bad_code'));
  });

  test('a room ends when its lifetime is up', () => {
    rooms.pass(ROOM_LIFETIME_MS);

    expect(host.heard.ended.reason).toBe('expired');
  });
});
