import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/types/geometry';
import { disposing } from './disposing';

/**
 * Paints a new, transparent picture of so many pixels. The caller disposes of it.
 * It is made on the CPU, since a GPU picture from the JavaScript thread can draw black.
 */
export function renderImage(size: Size, paint: (canvas: SkCanvas) => void): SkImage {
  const width = Math.max(1, Math.ceil(size.width));
  const height = Math.max(1, Math.ceil(size.height));
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error('There is not enough memory to draw the picture.');

  return disposing((temporary) => {
    const canvas = temporary(surface).getCanvas();
    canvas.clear(Skia.Color('transparent'));
    paint(canvas);
    return surface.makeImageSnapshot();
  });
}
