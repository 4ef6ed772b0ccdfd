import type { SkImage } from '@shopify/react-native-skia';
import { posedBox } from '@/domain/puppet/posing';
import { FIGURE_SIZE, REST_POSE } from '@/domain/puppet/skeleton';
import type { Size } from '@/types/geometry';
import type { Pose } from '@/types/pose';
import type { PartArt } from '@/types/puppet';
import { bakeFigure, disposeFigure } from './bakeFigure';
import { paintCloth } from './cloth';
import { paintFigure } from './paintFigure';
import { renderImage } from './renderImage';

const FIGURE_SHARE = 0.9;

/** Turning a picture softens it, so a still's parts are baked larger than they are shown. */
const OVERSAMPLING = 1.5;

/** One figure on the lit cloth, as large as fits. The caller disposes of the picture. */
export function renderPortrait(parts: PartArt[], size: Size, pose: Pose = REST_POSE): SkImage {
  const box = posedBox(parts, pose);
  const scale = FIGURE_SHARE * Math.min(size.width / box.width, size.height / box.height);
  const figure = bakeFigure(parts, FIGURE_SIZE * scale * OVERSAMPLING);
  try {
    return renderImage(size, (canvas) => {
      paintCloth(canvas, size);
      canvas.translate(size.width / 2, size.height / 2);
      canvas.scale(scale, scale);
      canvas.translate(-box.x - box.width / 2, -box.y - box.height / 2);
      paintFigure(canvas, figure, pose);
    });
  } finally {
    disposeFigure(figure);
  }
}
