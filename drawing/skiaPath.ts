import { Skia, type SkPath } from '@shopify/react-native-skia';
import type { Shape } from '@/types/geometry';
import { disposing } from './disposing';

/** The caller disposes of the path. */
export function toSkiaPath(shape: Shape): SkPath {
  return disposing((temporary) => {
    const builder = temporary(Skia.PathBuilder.Make());
    shape.forEach((ring) => builder.addPoly(ring, true));
    return builder.detach();
  });
}
