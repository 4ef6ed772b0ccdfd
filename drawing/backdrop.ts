import { ImageFormat, Skia, type SkImage } from '@shopify/react-native-skia';
import { disposing } from './disposing';
import { paintImage } from './paintImage';
import { renderImage } from './renderImage';

/** A small file can declare a picture that would fill a phone's memory. */
const MAX_SIDE_PX = 4_096;
/** Seen faintly through the cloth, a backdrop needs no more than this. */
const SHARED_SIDE_PX = 768;
const SHARED_QUALITY = 70;

/** Null when the bytes are not a picture of a sensible size. The caller disposes of it. */
export function decodeBackdrop(bytes: Uint8Array): SkImage | null {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image || Math.max(image.width(), image.height()) <= MAX_SIDE_PX) return image;
  image.dispose();
  return null;
}

function requireBackdrop(bytes: Uint8Array): SkImage {
  const image = decodeBackdrop(bytes);
  if (!image) throw new Error('This backdrop is not a picture that can be shown.');
  return image;
}

export function checkBackdrop(bytes: Uint8Array): void {
  requireBackdrop(bytes).dispose();
}

/** A small JPEG of the backdrop, for sending to a room. */
export function shrinkBackdrop(bytes: Uint8Array): Uint8Array {
  return disposing((temporary) => {
    const image = temporary(requireBackdrop(bytes));
    const scale = Math.min(1, SHARED_SIDE_PX / Math.max(image.width(), image.height()));
    const [width, height] = [image.width(), image.height()].map((side) => Math.round(side * scale));
    const small = renderImage({ width, height }, (canvas) =>
      paintImage(canvas, image, { x: 0, y: 0, width, height }, temporary(Skia.Paint())),
    );
    return temporary(small).encodeToBytes(ImageFormat.JPEG, SHARED_QUALITY);
  });
}
