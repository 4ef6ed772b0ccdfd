import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';
import { placeOnCloth, type Staging } from '@/domain/stage/layout';
import type { Size } from '@/types/geometry';
import type { PartArt } from '@/types/puppet';
import type { StagedFigure } from '@/types/stage';
import { decodeBackdrop } from './backdrop';
import { bakeFigure, disposeFigure, type BakedFigure } from './bakeFigure';
import { paintCloth } from './cloth';
import { paintFigure } from './paintFigure';
import { paintImage } from './paintImage';
import { renderImage } from './renderImage';

/** Soft light needs no more pixels to the point than this. */
const MAX_CLOTH_DENSITY = 2;
/** On a coarser screen, fine lattices still need this many. */
const LEAST_FIGURE_DENSITY = 2;

/** Paints a cloth and its figures from baked pictures, so a frame costs the same however ornate. */
export interface StagePainter {
  /** Bakes one picture that is missing, so that no frame waits for many. False when none was. */
  prepare: (backdrop: Uint8Array | null, figures: StagedFigure[]) => boolean;
  paint: (canvas: SkCanvas, figures: StagedFigure[]) => void;
  dispose: () => void;
}

export function bakeCloth(
  size: Size,
  pixelRatio: number,
  backdrop: Uint8Array | null = null,
): SkImage {
  const density = Math.min(pixelRatio, MAX_CLOTH_DENSITY);
  const picture = (backdrop && decodeBackdrop(backdrop)) ?? undefined;
  const cloth = renderImage(
    { width: size.width * density, height: size.height * density },
    (canvas) => {
      canvas.scale(density, density);
      paintCloth(canvas, size, picture);
    },
  );
  picture?.dispose();
  return cloth;
}

export function createStagePainter(size: Size, staging: Staging, pixelRatio: number): StagePainter {
  const figureHeightPx =
    size.height * staging.figureHeight * Math.max(pixelRatio, LEAST_FIGURE_DENSITY);
  const baked = new Map<PartArt[], BakedFigure>();
  const plain = Skia.Paint();
  let cloth: { backdrop: Uint8Array | null; image: SkImage } | null = null;

  function keepOnly(figures: StagedFigure[]): void {
    for (const [parts, figure] of baked) {
      if (figures.some((staged) => staged.parts === parts)) continue;
      disposeFigure(figure);
      baked.delete(parts);
    }
  }

  return {
    prepare(backdrop, figures) {
      if (cloth?.backdrop !== backdrop) {
        cloth?.image.dispose();
        cloth = { backdrop, image: bakeCloth(size, pixelRatio, backdrop) };
        return true;
      }
      keepOnly(figures);
      const missing = figures.find(({ parts }) => !baked.has(parts));
      if (missing) baked.set(missing.parts, bakeFigure(missing.parts, figureHeightPx));
      return missing !== undefined;
    },

    paint(canvas, figures) {
      if (cloth) paintImage(canvas, cloth.image, { x: 0, y: 0, ...size }, plain);
      for (const { parts, pose } of figures) {
        const figure = baked.get(parts);
        if (!figure) continue;
        const { x, y, scale } = placeOnCloth(size, staging, pose);
        canvas.save();
        canvas.translate(x, y);
        canvas.scale(scale, scale);
        paintFigure(canvas, figure, pose);
        canvas.restore();
      }
    },

    dispose() {
      keepOnly([]);
      cloth?.image.dispose();
      plain.dispose();
    },
  };
}
