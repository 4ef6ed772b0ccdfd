import { screen } from '@testing-library/react-native';
import { createFakeCamera } from '@/test/fakes/fakeCamera';
import { launchApp, layOut, openTab, tap } from '@/test/support/launchApp';
import { servicesWithPlay } from '@/test/support/phone';

test.each(['Learn', 'Workshop', 'Scripts', 'Stage'])(
  'Settings opens from the %s tab',
  async (name) => {
    await launchApp();
    await openTab(name);

    await tap('Settings');

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  },
);

test('a lesson ends with "Try it", which opens the Workshop', async () => {
  await launchApp();
  await openTab('Learn');
  await tap(/^History/);

  await tap('Try it');

  expect(await screen.findByRole('heading', { name: 'Workshop' })).toBeOnTheScreen();
});

test('launch and the lists read no part', async () => {
  const services = await servicesWithPlay();
  const reads = jest.spyOn(services.records, 'getItem');

  await launchApp(services);
  await openTab('Scripts');
  await openTab('Stage');

  expect(new Set(reads.mock.calls.map(([key]) => key.split('/')[0]))).toEqual(
    new Set(['settings', 'puppet', 'script']),
  );
});

test('an unexpected error shows a way back, with the work kept', async () => {
  jest.mocked(console).error.mockImplementation(() => {});
  const BrokenView = () => {
    throw new Error('Broken');
  };
  await launchApp({
    ...(await servicesWithPlay()),
    camera: { ...createFakeCamera(), View: BrokenView },
  });
  await tap('Settings');
  await tap(/^Camera test/);
  await layOut({ width: 300, height: 400 });

  await tap('Back to the start');

  expect(await screen.findByRole('button', { name: 'Red, Complete' })).toBeOnTheScreen();
  jest.mocked(console).error.mockClear();
});
