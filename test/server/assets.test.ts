import { MAX_ASSET_BYTES } from '@/protocol/limits';
import { eventually } from '@/test/support/eventually';
import { answerOf, openRoom, startServer } from '@/test/support/server';

let url, script, code, host, guest;

beforeEach(async () => {
  ({ url } = await startServer());
  ({ script, code, host, guest } = await openRoom(url));
  await host.putAsset(code, 'fan', 'vectors');
});

test('a member reads an asset as it was sent', async () => {
  expect(await (await guest.getAsset(code, 'fan')).text()).toBe('vectors');
});

test('the room is told of a new asset', async () => {
  await eventually(() => expect(guest.heard.state.assetIds).toEqual(['fan']));
});

test('a phone is told not to keep an asset in its cache', async () => {
  expect((await guest.getAsset(code, 'fan')).headers.get('Cache-Control')).toBe('no-store');
});

test('a request with no token is unauthorized', async () => {
  expect(await answerOf(fetch(`${url}/rooms/${code}/assets/fan`))).toEqual({
    status: 401,
    error: 'unauthorized',
  });
});

test('a member of another room cannot read an asset', async () => {
  const { host: stranger } = await openRoom(url);

  expect(await answerOf(stranger.getAsset(code, 'fan'))).toEqual({
    status: 403,
    error: 'not_in_room',
  });
});

test('nobody can read an asset once the room has ended', async () => {
  await host.ask('room:leave');

  expect((await guest.getAsset(code, 'fan')).status).toBe(403);
});

test('only its sender may replace an asset', async () => {
  expect(await answerOf(guest.putAsset(code, 'fan', 'other'))).toEqual({
    status: 403,
    error: 'not_sender',
  });
});

test('a guest cannot take the place of a backdrop that the host has yet to send', async () => {
  expect((await guest.putAsset(code, script.scenes[0].id, 'other')).status).toBe(403);
});

test('an asset of 12 MB is taken', async () => {
  expect((await host.putAsset(code, 'large', new Uint8Array(MAX_ASSET_BYTES))).status).toBe(200);
});

test('an asset of one byte more is refused', async () => {
  const answer = await answerOf(host.putAsset(code, 'large', new Uint8Array(MAX_ASSET_BYTES + 1)));

  expect(answer).toEqual({ status: 413, error: 'asset_too_large' });
});
