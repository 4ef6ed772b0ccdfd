import { screen, waitFor } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { recordPicture } from '@/drawing/recordPicture';
import { paintFrame } from '@/drawing/workbench/paintFrame';
import { canvasPixels, choose, launchApp, onRender, tap } from '@/test/support/launchApp';
import { plainFunctionsIn } from '@/test/support/worklets';
import {
  arriveAt,
  BENCH,
  drawAcross,
  drawLine,
  finger,
  isCutAcross,
  openTorso,
  startCarving,
  touch,
} from '@/test/support/workshopScreens';

let services;
beforeEach(async () => (services = await startCarving()));

const storedCuts = () =>
  JSON.parse([...services.records.contents].find(([key]) => key.endsWith('torso'))[1]).cutPaths;

/** The first finger has begun to move by the time the second lands. */
async function pinchOut() {
  await touch('Down', [finger(160, 220)]);
  await touch('Move', [finger(140, 220)]);
  await new Promise((resolve) => setTimeout(resolve, 60));
  await touch('Down', [finger(200, 220, 1)], [finger(140, 220), finger(200, 220, 1)]);
  await touch('Move', [finger(80, 220), finger(260, 220, 1)]);
  await touch('Up', [finger(260, 220, 1)]);
  await touch('Move', [finger(60, 220)]);
  await touch('Up', [finger(60, 220)]);
}

test('a pinch whose fingers land 60 ms apart leaves no mark and keeps redo', async () => {
  await drawAcross(150);
  await tap('Undo');

  await pinchOut();

  expect(storedCuts()).toEqual([]);
  expect(screen.getByRole('button', { name: 'Redo' })).toBeEnabled();
});

test('Fit undoes a pinch', async () => {
  const isHideAtTheSide = () => canvasPixels(BENCH).at(20, 220).alpha > 0;
  await pinchOut();
  await waitFor(() => expect(isHideAtTheSide()).toBe(true));

  await tap('Fit');

  await waitFor(() => expect(isHideAtTheSide()).toBe(false));
});

test('a moving finger shows its cut with no React render', async () => {
  await drawAcross(290);
  await touch('Down', [finger(120, 150)]);
  onRender.mockClear();

  for (let x = 130; x <= 220; x += 10) await touch('Move', [finger(x, 150)]);

  await waitFor(() => expect([isCutAcross(150), isCutAcross(220)]).toEqual([true, false]));
  expect(onRender).not.toHaveBeenCalled();
});

test('all that runs on the UI thread is a worklet, or is sent back to JavaScript’s', () => {
  const { onTouchesDown, onTouchesMove, onTouchesUp, onTouchesCancelled } =
    getByGestureTestId('workbench').handlers;

  const plain = plainFunctionsIn({
    onTouchesDown,
    onTouchesMove,
    onTouchesUp,
    onTouchesCancelled,
    paintFrame,
    recordPicture,
  });

  expect(plain.map((path) => path.split('.').at(-1))).toEqual(['onViewport', 'workOut']);
});

test('a stroke is there after a restart', async () => {
  await drawAcross(150);

  screen.unmount();
  await launchApp(services);
  await openTorso();

  await waitFor(() => expect([isCutAcross(150), isCutAcross(220)]).toEqual([true, false]));
});

test('a refused cut gives its reason, and goes from the canvas', async () => {
  await drawLine([20, 220], [170, 220], [320, 220]);

  expect(screen.getByRole('alert')).toHaveTextContent(/would part two joints/);
  await waitFor(() => expect(isCutAcross(220)).toBe(false));
});

test('a failed write is shown, and Retry saves the work', async () => {
  const writes = jest.spyOn(services.records, 'setItem').mockRejectedValue(new Error('Disk full'));
  await drawAcross(150);
  expect(await screen.findByText(/Not saved yet/)).toBeOnTheScreen();

  writes.mockRestore();
  await tap('Retry');

  expect(storedCuts()).toHaveLength(1);
});

test('carving works with the backlight on', async () => {
  await tap('Backlight', 'switch');

  await drawAcross(220);

  await waitFor(() => {
    const pixels = canvasPixels(BENCH);
    expect(pixels.at(170, 220).blue).toBeGreaterThan(pixels.at(170, 240).blue + 60);
  });
});

test('a custom colour dyes the hide', async () => {
  await tap('Next');
  await arriveAt('Colouring');
  await choose('Custom colour');
  await tap('Use this colour');

  await drawLine([170, 220]);

  await waitFor(() => {
    const { red, blue } = canvasPixels(BENCH).at(170, 220);
    expect(blue).toBeGreaterThan(red + 60);
  });
});

test('unfinished work gets a picture in the list when it is left', async () => {
  await tap('Back');

  await waitFor(() =>
    expect([...services.files.contents.keys()]).toEqual([expect.stringMatching(/thumbnail\.png$/)]),
  );
});
