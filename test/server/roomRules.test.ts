import { sampleSnapshot } from '@/dev/samples/sampleSnapshot';
import { MEGABYTE, ROOM_LIFETIME_MS } from '@/protocol/limits';
import { createInProcessRooms } from '@/test/fakes/inProcessRooms';
import { A_POSE, createListener } from '@/test/support/server';

const script = sampleSnapshot();
const [hero, rival] = script.roles;
const refusal = (code: string) => expect.objectContaining({ code });

let rooms: ReturnType<typeof createInProcessRooms>;
let code: string;
let host, guest;

async function connect(phone = rooms.addPhone()) {
  const socket = await phone.connect();
  const { heard, listeners } = createListener();
  socket.listen(listeners);
  return { ...socket, phone, heard, ask: (name, body = {}) => socket.request(name, body) };
}

async function join(phone?) {
  const member = await connect(phone);
  await member.ask('room:join', { code, nickname: 'Ming' });
  return member;
}

const seenByHost = ({ memberId }) =>
  host.heard.state.members.find((member) => member.memberId === memberId);

beforeEach(async () => {
  rooms = createInProcessRooms({ rooms: 2, artBytes: 45 * MEGABYTE });
  host = await connect();
  ({ code } = await host.ask('room:create', { scriptSnapshot: script }));
  guest = await join();
});

describe('getting in', () => {
  test('a code is six characters with no look-alikes', () => {
    expect(code).toMatch(/^[^01258BILOSUVZa-z]{6}$/);
  });

  test.each([
    ['in lower case', () => code.toLowerCase()],
    ['with spaces and a dash', () => ` ${code.slice(0, 3)} - ${code.slice(3)}\n`],
    [
      'full-width',
      () => code.replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0)),
    ],
    ['inside an invitation', () => `Join my shadow play in Lamphide. Room code: ${code}`],
  ])('a code works %s', async (_, typed) => {
    const answer = await (await connect()).ask('room:join', { code: typed() });

    expect(answer.scriptSnapshot.title).toBe(script.title);
  });

  test('a wrong code is refused', async () => {
    await expect((await connect()).ask('room:join', { code: '000000' })).rejects.toEqual(
      refusal('bad_code'),
    );
  });

  test('a seventh member is refused', async () => {
    for (let count = 3; count <= 6; count++) await join();

    await expect(join()).rejects.toEqual(refusal('room_full'));
  });

  test('a room past the server’s limit is refused', async () => {
    const create = async () => (await connect()).ask('room:create', { scriptSnapshot: script });
    await create();

    await expect(create()).rejects.toEqual(refusal('server_full'));
  });

  test('a member who opens a room of their own leaves the one they were in', async () => {
    await guest.ask('room:create', { scriptSnapshot: script });

    expect(seenByHost(guest)).toBeUndefined();
  });

  test('a removed member is told', async () => {
    await host.ask('room:remove', { memberId: guest.memberId });

    expect(guest.heard.ended.reason).toBe('removed');
  });

  test('a removed member cannot come back', async () => {
    await host.ask('room:remove', { memberId: guest.memberId });

    await expect(join(guest.phone)).rejects.toEqual(refusal('removed'));
  });
});

describe('roles', () => {
  test('of two claims at once, one wins', async () => {
    const claims = [host, guest].map((member) => member.ask('room:claimRole', { roleId: hero.id }));

    expect(await Promise.allSettled(claims)).toEqual([
      { status: 'fulfilled', value: {} },
      { status: 'rejected', reason: refusal('role_taken') },
    ]);
  });

  test('changing role frees the earlier one', async () => {
    await guest.ask('room:claimRole', { roleId: hero.id });
    await guest.ask('room:claimRole', { roleId: rival.id });

    await expect(host.ask('room:claimRole', { roleId: hero.id })).resolves.toEqual({});
  });

  test('a latecomer can take a free role', async () => {
    await host.ask('room:start');
    const late = await join();

    await late.ask('room:claimRole', { roleId: hero.id });

    expect(seenByHost(late).roleId).toBe(hero.id);
  });

  test('a member’s own puppet leaves the room with them', async () => {
    await guest.phone.putAsset(code, 'mine', new Uint8Array(1));
    await guest.ask('room:claimRole', { roleId: hero.id, puppetId: 'mine' });

    await guest.ask('room:leave');

    expect(host.heard.state).toMatchObject({ assetIds: [], roles: script.roles });
  });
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

describe('space for art', () => {
  const tenMegabytes = new Uint8Array(10 * MEGABYTE);
  const put = (member, id: string) => member.phone.putAsset(code, id, tenMegabytes);

  beforeEach(() => Promise.all(['a', 'b', 'c', 'd'].map((id) => put(host, id))));

  test('a room holds 40 MB', async () => {
    await expect(host.phone.putAsset(code, 'e', new Uint8Array(1))).rejects.toEqual(
      refusal('room_assets_full'),
    );
  });

  test('a full room can still replace an asset', async () => {
    await put(host, 'a');

    expect(guest.heard.state.assetVersions.a).toBe(5);
  });

  test('all rooms share the server’s total', async () => {
    await guest.ask('room:create', { scriptSnapshot: script });

    await expect(put(guest, 'e')).rejects.toEqual(refusal('server_full'));
  });

  test('an ended room gives its space back', async () => {
    await host.ask('room:leave');
    await guest.ask('room:create', { scriptSnapshot: script });

    await put(guest, 'e');

    expect(guest.heard.state.assetIds).toEqual(['e']);
  });
});
