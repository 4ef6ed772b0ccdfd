import { setTimeout as sleep } from 'node:timers/promises';
import { createMemoryServices } from '@/dev/memory/memoryServices';
import { REST_POSE } from '@/domain/puppet/skeleton';
import { closedAfterTest } from '@/test/support/cleanUp';
import { startCuttableLink } from '@/test/support/cuttableLink';
import { eventually } from '@/test/support/eventually';
import { addPlay, startPhone } from '@/test/support/phone';
import { startServer } from '@/test/support/server';

async function addPlayer(serverUrl: string) {
  const link = closedAfterTest(await startCuttableLink(serverUrl));
  const phone = await startPhone(createMemoryServices(link.url));
  const visit = () => phone.room.getState().visit!;
  closedAfterTest({ close: phone.room.getState().leave });
  return { ...phone.room.getState(), phone, link, visit, sees: () => visit().state.getState() };
}

async function startShow(playerCount: number) {
  const { url } = await startServer();
  const [host, ...guests] = await Promise.all(
    Array.from({ length: playerCount }, () => addPlayer(url)),
  );
  const script = await addPlay(host.phone);
  await host.host(script, 'Nainai');
  await host.claimRole(script.roles[0].id);
  await Promise.all(guests.map((guest) => guest.join(host.visit().code, '小明 🐯')));
  await eventually(() =>
    expect(host.sees().room.members.filter(({ ready }) => ready)).toHaveLength(playerCount),
  );
  await host.visit().request('room:start', {});
  return { host, guests, script };
}

test.each(['restore', 'restoreOnNewNetwork'])(
  'the host’s 5 s outage heals by itself (%s)',
  async (comeBack) => {
    const { host, guests, script } = await startShow(2);

    host.link.cut();
    await sleep(5_000);
    host.link[comeBack]();

    await eventually(() => {
      host.visit().offerPose({ ...REST_POSE, x: 0.9 });
      expect(guests[0].visit().readPose(script.roles[0].id, performance.now())?.x).toBe(0.9);
    });
  },
);

test('of six players, the one who lost the network catches up with the scene', async () => {
  const { host, guests, script } = await startShow(6);
  const sceneId = script.scenes[2].id;
  guests[0].link.cut();
  await eventually(() => expect(guests[0].sees().isReconnecting).toBe(true));

  await host.visit().request('room:scene', { sceneId });
  guests[0].link.restoreOnNewNetwork();

  await eventually(() =>
    expect(guests.map((guest) => guest.sees().room.currentSceneId)).toEqual(Array(5).fill(sceneId)),
  );
});

test('a refused token is replaced without a word', async () => {
  const host = await addPlayer((await startServer()).url);
  await host.phone.services.secrets.set(
    'credentials',
    JSON.stringify({ token: 'stale', memberId: 'old' }),
  );

  await host.host(await addPlay(host.phone), 'Nainai');

  expect(host.sees().room.members).toMatchObject([{ nickname: 'Nainai' }]);
});

test('a sign-in that fails says so', async () => {
  const guest = await addPlayer((await startServer()).url);
  guest.link.close();

  await expect(guest.join('ACDEFG', 'Ming')).rejects.toThrow('Sign-in unavailable, retry');
});
