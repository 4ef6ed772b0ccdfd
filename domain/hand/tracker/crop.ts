import type { RgbImage } from '@/types/hand';
import { type Region, toFramePoint } from './region';

/**
 * The region as a model's input: red, green and blue from 0 to 1, and black outside the frame.
 * This loop is nearly all of the tracker's own time, so it calls nothing, and takes the nearest
 * pixel, which the models read as well as a blend of four.
 */
export function crop(
  image: RgbImage,
  region: Region,
  inputSide: number,
): Float32Array<ArrayBuffer> {
  'worklet';
  const { pixels, width, height } = image;
  const first = toFramePoint(region, inputSide, 0.5, 0.5);
  const second = toFramePoint(region, inputSide, 1.5, 0.5);
  const stepX = second.x - first.x;
  const stepY = second.y - first.y;

  const input = new Float32Array(inputSide * inputSide * 3);
  let to = 0;
  for (let row = 0; row < inputSide; row++) {
    let x = first.x - row * stepY;
    let y = first.y + row * stepX;
    const rowEnd = to + inputSide * 3;
    for (; to < rowEnd; to += 3) {
      if (x >= 0 && x < width && y >= 0 && y < height) {
        const from = ((y | 0) * width + (x | 0)) * 3;
        input[to] = pixels[from] / 255;
        input[to + 1] = pixels[from + 1] / 255;
        input[to + 2] = pixels[from + 2] / 255;
      }
      x += stepX;
      y += stepY;
    }
  }
  return input;
}
