import { screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { launchApp, layOut, openTab, tap, type } from '@/test/support/launchApp';
import { servicesWithPlay } from '@/test/support/phone';
import { readPixels } from '@/test/support/pixels';
import { arriveAt } from '@/test/support/workshopScreens';
import { PART_KINDS } from '@/types/puppet';

const button = (name: string | RegExp) => screen.findByRole('button', { name });

test('for a puppet drawn from nothing, Next needs all seven outlines', async () => {
  await launchApp();
  await tap('Create');
  await tap('Draw');
  await arriveAt('Pattern');
  await tap('Use the guide');
  await waitFor(async () => expect(await button('Use it for the rest')).toBeEnabled());
  expect(await button('Next')).toBeDisabled();

  await tap('Use it for the rest');

  await waitFor(async () => expect(await button('Next')).toBeEnabled());
});

test('a puppet that is left with nothing drawn is dropped', async () => {
  await launchApp();
  await tap('Create');
  await tap('Draw');
  await arriveAt('Pattern');

  await tap('Back');

  expect(await screen.findByText('No puppets yet')).toBeOnTheScreen();
});

describe('a complete puppet', () => {
  let services;
  beforeEach(async () => (services = await launchApp(await servicesWithPlay())));

  async function share(way: string) {
    await tap('Red, Complete');
    await tap('Share');
    await tap(way);
    await waitFor(() => expect(services.shared).toHaveLength(1));
    return services.files.read(services.shared[0].replace(services.files.uriOf(''), ''));
  }

  async function stepBackToColouring() {
    await tap('Red, Complete');
    await tap('Edit');
    await tap('Colouring');
    await tap('Go back');
    await button('Finish');
  }

  test('is only shown by opening it', async () => {
    const before = [...services.records.contents];

    await tap('Red, Complete');
    await layOut({ width: 300, height: 400 });
    await tap('Done');

    expect([...services.records.contents]).toEqual(before);
  });

  test('takes a name in Chinese and emoji', async () => {
    await tap('More for Red');
    await tap('Rename');
    await type('Name', '  孙悟空 🐒 ');
    await tap('Save');

    expect(await button('孙悟空 🐒, Complete')).toBeOnTheScreen();
  });

  test('is shared as a large picture', async () => {
    expect(readPixels(await share('As a picture'))).toMatchObject({ width: 1500, height: 2000 });
  });

  test('is shared as its seven parts', async () => {
    expect(Object.keys(unzipSync(await share('As seven parts')))).toEqual(
      PART_KINDS.map((kind) => `${kind}.png`),
    );
  });

  test('warns before it is deleted from under a script', async () => {
    await tap('More for Red');
    await tap('Delete');

    expect(screen.getByText(/used in “The Mountain Road”/)).toBeOnTheScreen();
  });

  test('leaves its role marked "needs puppet" once it is deleted', async () => {
    await tap('More for Red');
    await tap('Delete');
    await tap('Delete');

    await openTab('Scripts');
    await tap(/^The Mountain Road/);

    expect(await button('Hero, Needs puppet')).toBeOnTheScreen();
  });

  test('needs finishing again after stepping back', async () => {
    await stepBackToColouring();
    await tap('Back');

    await openTab('Scripts');
    await tap(/^The Mountain Road/);

    expect(await button('Hero, Puppet needs finishing again')).toBeOnTheScreen();
  });

  test('is finished again into transparent PNGs, with its colours kept', async () => {
    await stepBackToColouring();

    await tap('Finish');
    await button('Done');

    const legs = readPixels(
      [...services.files.contents].findLast(([path]) => path.endsWith('legs.png'))[1],
    );
    const { red, green } = legs.at(legs.width / 2, legs.height / 2);
    expect([legs.at(0, 0).alpha, red > 2 * green]).toEqual([0, true]);
  });

  test('says so when Finish fails, and can be finished later', async () => {
    await stepBackToColouring();
    jest.spyOn(services.files, 'write').mockRejectedValue(new Error('Disk full'));

    await tap('Finish');

    expect(await screen.findByText(/Your work is safe/)).toBeOnTheScreen();
    expect(await button('Finish')).toBeEnabled();
  });
});
