import { signInAnonymously } from '@/api/auth';
import { closedAfterTest } from '@/test/support/cleanUp';
import { startCuttableLink } from '@/test/support/cuttableLink';
import { eventually } from '@/test/support/eventually';
import { A_POSE, connectMember, openRoom, startServer } from '@/test/support/server';

let link, url, room, unseated;

beforeEach(async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  ({ url } = await startServer({
    async routeDatabase(databaseUrl) {
      const address = new URL(databaseUrl);
      address.port ||= process.env.PGPORT ?? '5432';
      link = await startCuttableLink(address.href);
      address.host = new URL(link.url).host;
      return address.href;
    },
  }));
  closedAfterTest(link);
  room = await openRoom(url);
  unseated = await signInAnonymously(url);
  link.cut();
});

const health = async () => (await fetch(`${url}/health`)).status;

test('health is 503 until the database is back', async () => {
  expect(await health()).toBe(503);

  link.restoreOnNewNetwork();

  await eventually(async () => expect(await health()).toBe(200));
});

test('a member rejoins and plays on', async () => {
  const back = await connectMember(url, room.guest);
  await back.ask('room:join', { code: room.code });

  back.socket.emit('pose', A_POSE);

  await eventually(() => expect(room.host.heard.poses).toHaveLength(1));
});

test('members still exchange art', async () => {
  await room.host.putAsset(room.code, 'fan', 'vectors');

  expect(await (await room.guest.getAsset(room.code, 'fan')).text()).toBe('vectors');
});

test('anyone else hears "unavailable", and so keeps their token', async () => {
  await expect(connectMember(url, unseated)).rejects.toThrow('unavailable');
});
