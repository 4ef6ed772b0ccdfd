import { screen, waitFor } from '@testing-library/react-native';
import { setAppState } from '@/test/support/appState';
import { onRender, tap } from '@/test/support/launchApp';
import { findHero, startSoloShow } from '@/test/support/stageScreens';

const ONE_SCENE = { scenes: [{ narration: 'Dawn.' }] };

describe('the story', () => {
  test('goes on by a tap on a choice', async () => {
    await startSoloShow('refused');

    await tap('Cross the bridge');

    expect(screen.getByText(/a lady waits/)).toBeOnTheScreen();
  });

  test('ends after the last scene, and the camera with it', async () => {
    const { camera } = await startSoloShow('granted', ONE_SCENE);

    await tap('Next');

    expect(screen.getByRole('heading', { name: 'The End' })).toBeOnTheScreen();
    expect(camera.isRunning()).toBe(false);
  });

  test('turns the pages of long narration before Next leaves the scene', async () => {
    await startSoloShow('refused', { scenes: [{ narration: '山'.repeat(1000) }] });

    await tap('Next');

    expect(screen.getByRole('button', { name: /Page 2 of/ })).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  test('moves the puppet with no React render', async () => {
    const { camera } = await startSoloShow('granted');
    camera.show({ at: { x: 0.5, y: 0.6 } }, 200);
    onRender.mockClear();

    camera.show({ at: { x: 1, y: 0.6 } }, 500);

    await waitFor(() => expect(findHero().x).toBeGreaterThan(330));
    expect(onRender).not.toHaveBeenCalled();
  });

  test('stops in the background', async () => {
    const { camera } = await startSoloShow('granted');

    await setAppState('background');

    expect(camera.isRunning()).toBe(false);
  });

  test('stops for someone who chooses drag', async () => {
    const { camera } = await startSoloShow('granted');

    await tap('Move by drag');

    expect([camera.isRunning(), screen.getAllByRole('adjustable').length]).toEqual([false, 3]);
  });

  test('links to system settings when it is refused', async () => {
    const { services } = await startSoloShow('refused');

    await tap('Open system settings');

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('starts on coming back with permission given', async () => {
    const { camera } = await startSoloShow('refused');
    await setAppState('background');
    camera.setAccess('granted');

    await setAppState('active');

    expect(camera.isRunning()).toBe(true);
  });

  test('is tried again after a failure, at a tap', async () => {
    const { camera } = await startSoloShow('granted');
    camera.fail('no-camera');

    await tap('Move by hand');

    expect(camera.isRunning()).toBe(true);
  });

  test.each([
    ['no-camera', 'The camera did not start'],
    ['no-model', 'Hand tracking did not start'],
  ] as const)('gives way to drag on the failure %s', async (failure, title) => {
    const { camera } = await startSoloShow('granted');

    camera.fail(failure);

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Turn' })).toBeOnTheScreen();
  });
});

describe('a take', () => {
  async function recordAndOpen() {
    const { services } = await startSoloShow('refused', ONE_SCENE);
    await tap('Record take');
    await screen.findByText(/Recording: [1-9]/);
    await tap('Next');
    await tap('Done');
    await tap(/^The Mountain Road/);
    return services;
  }

  test('is shared from the gallery', async () => {
    const { shared } = await recordAndOpen();

    await tap('Share frame');

    expect(shared).toEqual([expect.stringMatching(/frame-1\.jpg$/)]);
  });

  test('says so when a frame cannot be shared', async () => {
    const { sharing } = await recordAndOpen();
    jest.spyOn(sharing, 'shareFile').mockRejectedValue(new Error('No share sheet'));

    await tap('Share frame');

    expect(await screen.findByText('This frame could not be shared. Try again.')).toBeOnTheScreen();
  });

  test('leaves nothing behind when it is deleted', async () => {
    const { files, records } = await recordAndOpen();

    await tap('Delete take');
    await tap('Delete');

    expect(
      [...files.contents.keys(), ...records.contents.keys()].filter((name) =>
        name.startsWith('take'),
      ),
    ).toEqual([]);
  });

  test('stops and says so when a frame cannot be saved', async () => {
    const { services } = await startSoloShow('refused');
    jest.spyOn(services.files, 'write').mockRejectedValue(new Error('Disk full'));

    await tap('Record take');

    expect(await screen.findByText(/A frame could not be saved/)).toBeOnTheScreen();
  });
});
