import { gzipSync, strToU8 } from 'fflate';
import sharp from 'sharp';
import { RoomError } from '@/api/rooms/roomError';
import { sampleBackdrop } from '@/dev/samples/sampleBackdrop';
import { addPlainPuppet } from '@/dev/samples/samplePuppet';
import { DYES } from '@/domain/puppet/dyes';
import { REST_POSE } from '@/domain/puppet/skeleton';
import { createRoomStore } from '@/stores/room/roomStore';
import { createInProcessRooms } from '@/test/fakes/inProcessRooms';
import { closedAfterTest } from '@/test/support/cleanUp';
import { eventually } from '@/test/support/eventually';
import { addPlay, figureIn, startPhone } from '@/test/support/phone';

let rooms, host, guest, script;

async function addPlayer() {
  const phone = await startPhone();
  const server = rooms.addPhone();
  const store = createRoomStore(server, phone.puppets, phone.services.files);
  const visit = () => store.getState().visit!;
  closedAfterTest({ close: store.getState().leave });
  return { ...store.getState(), phone, server, visit, sees: () => visit().state.getState() };
}

const everyoneIsReady = () =>
  eventually(() =>
    expect(host.sees().room.members.map(({ ready }) => ready)).toEqual([true, true]),
  );

async function joinAndLoad() {
  await guest.join(host.visit().code, 'Ming');
  await everyoneIsReady();
}

beforeEach(async () => {
  rooms = createInProcessRooms();
  [host, guest] = await Promise.all([addPlayer(), addPlayer()]);
  await host.phone.services.files.write('backdrops/hills.jpg', await sampleBackdrop(1));
  script = await addPlay(host.phone, {
    premise: 'A private premise',
    scenes: [
      { narration: 'Dawn.', prompt: 'A private prompt', backdropPath: 'backdrops/hills.jpg' },
    ],
  });
  await host.host(script, 'Nainai');
  await eventually(() => expect(host.sees().room.members[0].ready).toBe(true));
});

afterEach(() => jest.useRealTimers());

describe('art', () => {
  test('a guest gets the host’s puppet as it was made', async () => {
    await joinAndLoad();

    expect(guest.sees().art.puppets.get(script.roles[0].puppetId).parts).toEqual(
      figureIn(DYES.red),
    );
  });

  test('a guest gets each backdrop scaled down', async () => {
    await joinAndLoad();

    const backdrop = guest.sees().art.backdrops.get(script.scenes[0].id);

    expect((await sharp(Buffer.from(backdrop)).metadata()).width).toBe(768);
  });

  test('a guest gets no premise, prompt or file path', async () => {
    await joinAndLoad();

    expect(JSON.stringify(guest.visit().script)).not.toMatch(/private|hills/);
  });

  test('nothing of a room is written to a guest’s phone', async () => {
    await joinAndLoad();

    const { records, files } = guest.phone.services;
    expect([...records.contents, ...files.contents]).toEqual([]);
  });

  test('art is gone from a guest when the room ends', async () => {
    await joinAndLoad();

    host.leave();

    await eventually(() =>
      expect(guest.sees().art).toMatchObject({ puppets: new Map(), backdrops: new Map() }),
    );
  });

  test('everyone sees a guest’s own puppet', async () => {
    const puppetId = await addPlainPuppet(guest.phone, 'Mine', figureIn(DYES.black));
    await joinAndLoad();

    await guest.claimRole(script.roles[1].id, puppetId);

    await eventually(() =>
      expect(host.sees().art.puppets.get(puppetId)?.parts).toEqual(figureIn(DYES.black)),
    );
  });

  test('a puppet is never sent just because someone else names its id', async () => {
    const privateId = await addPlainPuppet(guest.phone);
    await joinAndLoad();
    const read = jest.spyOn(guest.phone.services.records, 'getItem');

    await host
      .visit()
      .request('room:claimRole', { roleId: script.roles[0].id, puppetId: privateId });

    expect(read).not.toHaveBeenCalled();
  });

  test('a download that failed is fetched on Retry', async () => {
    jest.spyOn(guest.server, 'getAsset').mockRejectedValueOnce(new RoomError('unreachable'));
    await guest.join(host.visit().code, 'Ming');
    await eventually(() => expect(guest.sees().art.failure).toMatch('cannot be reached'));

    guest.visit().retryArt();

    await everyoneIsReady();
  });

  test.each([
    ['is not a puppet', () => strToU8('hello')],
    [
      'lacks a part',
      () => gzipSync(strToU8(JSON.stringify({ parts: figureIn(DYES.red).slice(1) }))),
    ],
    [
      'unpacks to more than the limit',
      () =>
        gzipSync(strToU8(JSON.stringify({ parts: figureIn(DYES.red), padding: ' '.repeat(13e6) }))),
    ],
  ])('art that %s is left out', async (_, bytes) => {
    const { puppetId } = script.roles[0];
    await host.server.putAsset(host.visit().code, puppetId, bytes());

    await guest.join(host.visit().code, 'Ming');

    await eventually(() => expect(guest.sees().art.failure).toMatch('damaged'));
    expect(guest.sees().art.puppets.has(puppetId)).toBe(false);
  });
});

describe('poses', () => {
  const poseOnHost = () => host.visit().readPose(script.roles[1].id, performance.now() + 1000);

  beforeEach(async () => {
    await joinAndLoad();
    await guest.claimRole(script.roles[1].id);
    guest.visit().offerPose({ ...REST_POSE, x: 0.9 });
  });

  test('a player’s pose can be read on the other phone', () => {
    expect(poseOnHost()).toEqual({ ...REST_POSE, x: 0.9 });
  });

  test('a role rests once its player shows as disconnected', () => {
    guest.server.loseNetwork();
    rooms.pass(10_000);

    expect(poseOnHost()).toBeNull();
  });

  test('a phone that is reconnecting keeps the last pose', () => {
    host.server.loseNetwork();

    expect(poseOnHost().x).toBe(0.9);
  });
});

describe('a lost link', () => {
  beforeEach(async () => {
    await joinAndLoad();
    await guest.claimRole(script.roles[1].id);
    jest.useFakeTimers();
    guest.server.loseNetwork();
  });

  test('is still being mended after 9 s', async () => {
    await jest.advanceTimersByTimeAsync(9_000);

    expect(guest.sees()).toMatchObject({ isReconnecting: true, ending: null });
  });

  test('ends the performance after 10 s', async () => {
    await jest.advanceTimersByTimeAsync(10_000);

    expect(guest.sees().ending).toBe('link_lost');
  });

  test('ends nothing while the app is in the background', async () => {
    guest.visit().setForeground(false);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(guest.sees().ending).toBeNull();
  });

  test('can be rejoined after it was given up, in the same role', async () => {
    await jest.advanceTimersByTimeAsync(10_000);
    guest.server.regainNetwork();

    await guest.rejoin();

    expect(guest.sees()).toMatchObject({
      ending: null,
      room: { members: [{}, { roleId: script.roles[1].id }] },
    });
  });

  test('ends as soon as the room turns out to have closed', async () => {
    host.leave();
    await jest.advanceTimersByTimeAsync(100);
    guest.server.regainNetwork();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(guest.sees().ending).toBe('gone');
  });
});

test('going back before the server has answered leaves no seat taken', async () => {
  const joining = guest.join(host.visit().code, 'Ming');
  guest.leave();
  await joining;

  await eventually(() => expect(host.sees().room.members).toHaveLength(1));
});
