import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { blockFigure } from './blockFigure';
import { canvasPixels, choose, launchApp, layOut, tap } from './launchApp';
import { startPhone } from './phone';

export const BENCH = { width: 344, height: 454 };

export const finger = (x: number, y: number, id = 0) => ({ id, x, y });

export async function touch(
  phase: 'Down' | 'Move' | 'Up',
  changedTouches,
  allTouches = changedTouches,
) {
  await act(async () =>
    getByGestureTestId('workbench').handlers[`onTouches${phase}`]({ changedTouches, allTouches }),
  );
}

export async function drawLine(...spots: [x: number, y: number][]) {
  const fingers = spots.map(([x, y]) => [finger(x, y)]);
  await touch('Down', fingers[0]);
  for (const moved of fingers.slice(1)) await touch('Move', moved);
  await touch('Up', fingers.at(-1));
}

export const drawAcross = (y: number) => drawLine([120, y], [150, y], [190, y], [220, y]);

export const isCutAcross = (y: number) => canvasPixels(BENCH).at(170, y).alpha === 0;

export async function arriveAt(step: string) {
  await screen.findByRole('heading', { name: new RegExp(`^${step}, step`) });
  await layOut(BENCH);
}

/** Opens the carving step on a torso that covers x 72–272 and y 14–440 of the workbench. */
export async function startCarving() {
  const phone = await startPhone();
  const { create, stepOnFrom } = phone.puppets.getState();
  await stepOnFrom(create({ name: 'Blocks', templateId: null, parts: blockFigure() }), 'pattern');
  await phone.saved();
  await launchApp(phone.services);
  await openTorso();
  return phone.services;
}

export async function openTorso() {
  await tap(/^Blocks/);
  await arriveAt('Carving');
  await choose('Torso');
}
