import { Skia, type SkImage } from '@shopify/react-native-skia';
import { paintCloth } from '@/drawing/cloth';
import { renderImage } from '@/drawing/renderImage';
import { brightness, readPixels } from '../support/pixels';

const SIZE = { width: 200, height: 100 };

function cloth(backdrop?: SkImage) {
  const pixels = readPixels(renderImage(SIZE, (canvas) => paintCloth(canvas, SIZE, backdrop)));
  return (x: number, y: number) => brightness(pixels.at(x, y));
}

function squareOfNight() {
  return renderImage({ width: 16, height: 16 }, (canvas) => canvas.clear(Skia.Color('black')));
}

test('the cloth is brightest before the lamp', () => {
  expect(cloth()(100, 50)).toBeGreaterThan(cloth()(2, 2) + 60);
});

test('a pitch-black backdrop leaves more than half of the light', () => {
  expect(cloth(squareOfNight())(100, 50)).toBeGreaterThan(cloth()(100, 50) / 2);
});

test('a backdrop of another shape still covers the cloth', () => {
  expect(cloth(squareOfNight())(2, 50)).toBeLessThan(cloth()(2, 50) - 40);
});
