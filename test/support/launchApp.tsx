import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { App } from '@/app/App';
import { PictureCanvas } from '@/components/common/PictureCanvas';
import { createMemoryServices } from '@/dev/memory/memoryServices';
import { renderImage } from '@/drawing/renderImage';
import type { Size } from '@/types/geometry';
import { readPixels } from './pixels';

/** Called at each commit of the app's React tree. */
export const onRender = jest.fn();

/** Starts the whole app. Launching again with the same services is a restart. */
export async function launchApp(services = createMemoryServices()) {
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await screen.findByRole('tab', { name: 'Workshop' });
  return services;
}

export async function tap(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export const choose = (name: string | RegExp) => tap(name, 'radio');

export const openTab = (name: string) => tap(name, 'tab');

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Gives the screen's canvas its room, as there is no layout under Jest. */
export async function layOut(layout: Size) {
  fireEvent(await screen.findByTestId('measured'), 'layout', { nativeEvent: { layout } });
}

/** The real Skia pixels that the screen's canvas shows now. */
export function canvasPixels(size: Size) {
  const { picture } = screen.UNSAFE_getByType(PictureCanvas.type).props;
  const image = renderImage(size, (canvas) => canvas.drawPicture(picture.get()));
  const pixels = readPixels(image);
  image.dispose();
  return pixels;
}
