import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia';
import type { Box } from '@/types/geometry';

/** Stretches a whole picture over a box, smoothly. */
export function paintImage(canvas: SkCanvas, image: SkImage, box: Box, paint: SkPaint): void {
  'worklet';
  const whole = { x: 0, y: 0, width: image.width(), height: image.height() };
  canvas.drawImageRectOptions(image, whole, box, FilterMode.Linear, MipmapMode.None, paint);
}
