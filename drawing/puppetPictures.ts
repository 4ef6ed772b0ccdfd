import { ImageFormat, type SkImage } from '@shopify/react-native-skia';
import type { Size } from '@/types/geometry';
import type { PartArt, PuppetPictures } from '@/types/puppet';
import { bakePart } from './bakeFigure';
import { disposing } from './disposing';
import { renderPortrait } from './portrait';

export const PORTRAIT_ASPECT = 3 / 4;

/** How tall each kind of portrait is. */
const PORTRAIT_PX = { tile: 200, draft: 560, thumbnail: 880, poster: 2000 };
/** How tall the figure is that the part PNGs would make. */
const PARTS_FIGURE_PX = 2400;
const TILE_QUALITY = 85;

function sizeOf(kind: keyof typeof PORTRAIT_PX): Size {
  return { width: PORTRAIT_PX[kind] * PORTRAIT_ASPECT, height: PORTRAIT_PX[kind] };
}

function intoPng(image: SkImage): Uint8Array {
  return disposing((temporary) => temporary(image).encodeToBytes());
}

export function portraitPng(parts: PartArt[], kind: keyof typeof PORTRAIT_PX): Uint8Array {
  return intoPng(renderPortrait(parts, sizeOf(kind)));
}

/** A small portrait that needs no file, for a puppet that must not reach this phone's disk. */
export function portraitUri(parts: PartArt[]): string {
  return disposing((temporary) => {
    const image = temporary(renderPortrait(parts, sizeOf('tile')));
    return `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, TILE_QUALITY)}`;
  });
}

/** All that Finish writes. `onProgress` is awaited before each picture, so the screen can update. */
export async function drawPuppetPictures(
  parts: PartArt[],
  onProgress?: (share: number) => Promise<void>,
): Promise<PuppetPictures> {
  // The thumbnail paints every part once more, so it is half of the work.
  const steps = 2 * parts.length;
  const partPngs = [];
  for (const [index, part] of parts.entries()) {
    await onProgress?.(index / steps);
    partPngs.push([part.kind, intoPng(bakePart(part, PARTS_FIGURE_PX).image)]);
  }
  await onProgress?.(parts.length / steps);
  return { ...Object.fromEntries(partPngs), thumbnail: portraitPng(parts, 'thumbnail') };
}
