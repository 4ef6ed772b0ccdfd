import { MEGABYTE } from '@/protocol/limits';
import { openRuledRoom, hero, refusal, rival, script } from '@/test/support/ruledRoom';

let code, host, guest, connect, join, seenByHost;

beforeEach(async () => {
  ({ code, host, guest, connect, join, seenByHost } = await openRuledRoom());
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
