import { Skia } from '@shopify/react-native-skia';
import { DYES } from '@/domain/puppet/dyes';
import { REST_POSE } from '@/domain/puppet/skeleton';
import { bakeFigure } from '@/drawing/bakeFigure';
import { paintFigure } from '@/drawing/paintFigure';
import { renderImage } from '@/drawing/renderImage';
import type { Pose } from '@/types/pose';
import { blockFigure, blockPath } from '../support/blockFigure';
import { brightness, readPixels } from '../support/pixels';

const SCALE = 0.04;
const FULL_LIGHT = 255;
const WINDOW = blockPath(4200, 7600, 4800, 8400);

/** Gives the brightness at any point of figure space, for a figure before a white light. */
function light(parts = blockFigure(), pose: Partial<Pose> = {}) {
  const image = renderImage({ width: 400, height: 400 }, (canvas) => {
    canvas.clear(Skia.Color('white'));
    canvas.scale(SCALE, SCALE);
    paintFigure(canvas, bakeFigure(parts, 400), { ...REST_POSE, ...pose });
  });
  const pixels = readPixels(image);
  return (x: number, y: number) => brightness(pixels.at(x * SCALE, y * SCALE));
}

test('all the light comes through a hole', () => {
  expect(light(blockFigure({ legs: { cutPaths: [WINDOW] } }))(4500, 8000)).toBe(FULL_LIGHT);
});

test('white dye is dimmer than a hole', () => {
  const figure = blockFigure({ legs: { fills: [{ path: WINDOW, color: DYES.white }] } });

  expect(light(figure)(4500, 8000)).toBeLessThan(FULL_LIGHT - 20);
});

test('two parts are darker where they overlap', () => {
  const at = light();

  expect(at(5700, 6000)).toBeLessThan(at(5700, 8000) - 20);
});

test('a rivet shows at a joint', () => {
  const at = light();

  expect(at(5000, 6000)).toBeLessThan(at(4800, 6000) - 40);
});

test('a rod hangs below the raised hand', () => {
  const at = light();
  const acrossEmptyCloth = Array.from({ length: 100 }, (_, step) => at(7000 + step * 25, 6000));

  expect(Math.min(...acrossEmptyCloth)).toBeLessThan(FULL_LIGHT);
});

test.each([{ facing: -1 as const }, { headTurned: true }])(
  'the face looks left with %j',
  (pose) => {
    const at = light(blockFigure(), pose);

    expect(at(4000, 1000)).toBeLessThan(FULL_LIGHT);
    expect(at(6000, 1000)).toBe(FULL_LIGHT);
  },
);
