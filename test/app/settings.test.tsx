import { screen } from '@testing-library/react-native';
import { createMemoryServices } from '@/dev/memory/memoryServices';
import { createFakeCamera } from '@/test/fakes/fakeCamera';
import { FRAME, madeUpHand } from '@/test/fakes/madeUpHand';
import { canvasPixels, choose, launchApp, layOut, tap, type } from '@/test/support/launchApp';
import { servicesWithPlay, startPhone } from '@/test/support/phone';

test('settings save themselves', async () => {
  const services = await launchApp();
  await tap('Settings');

  await choose('Left hand');
  await type('Nickname', ' 小明 ');

  expect((await startPhone(services)).settings.getState().settings).toMatchObject({
    handedness: 'left',
    nickname: '小明',
  });
});

test('settings that cannot be read are not written over', async () => {
  const services = createMemoryServices();
  services.records.contents.set('settings', '{"formatVersion":2}');
  await launchApp(services);
  await tap('Settings');

  await choose('Left hand');

  expect(services.records.contents.get('settings')).toBe('{"formatVersion":2}');
});

test('the camera test puts a dot on each landmark', async () => {
  const camera = createFakeCamera();
  await launchApp({ ...createMemoryServices(), camera });
  await tap('Settings');
  await tap(/^Camera test/);
  await layOut(FRAME);

  camera.show({ tilt: 20 });

  const overlay = canvasPixels(FRAME);
  expect(madeUpHand({ tilt: 20 }).map(({ x, y }) => overlay.at(x, y).alpha)).toEqual(
    Array(21).fill(255),
  );
});

test('"Delete all local data" removes records, files and token, and leaves the app as new', async () => {
  const { records, files, secrets } = await launchApp(await servicesWithPlay());
  await secrets.set('credentials', 'token');
  await tap('Settings');

  await tap('Delete all local data');
  await tap('Delete all');

  expect(await screen.findByText('No puppets yet')).toBeOnTheScreen();
  expect([...records.contents, ...files.contents, ...secrets.contents]).toEqual([]);
});
