import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';

/** Each channel runs from 0 to 255. */
export interface Pixel {
  red: number;
  green: number;
  blue: number;
  alpha: number;
}

/** Reads a Skia picture, or the bytes of a PNG, JPEG or WebP file. */
export function readPixels(source: SkImage | Uint8Array) {
  const image =
    'readPixels' in source ? source : Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(source));
  if (!image) throw new Error('These bytes are not a picture.');

  const size = { width: image.width(), height: image.height() };
  const format = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const bytes = image.readPixels(0, 0, { ...size, ...format })!;

  function pixel(index: number): Pixel {
    const [red, green, blue, alpha] = bytes.subarray(index * 4, index * 4 + 4);
    return { red, green, blue, alpha };
  }

  return {
    ...size,
    at: (x: number, y: number) => pixel(Math.floor(y) * size.width + Math.floor(x)),
    all: () => Array.from({ length: size.width * size.height }, (_, index) => pixel(index)),
  };
}

export function brightness({ red, green, blue }: Pixel) {
  return (red + green + blue) / 3;
}

export const isRed = ({ red, green }: Pixel) => red > 150 && green < red * 0.4;

export const isGreen = ({ red, green }: Pixel) => green > red + 20;

/** Where a figure of one colour stands, and how far its head is to the right of its middle. */
export function findFigure(
  picture: ReturnType<typeof readPixels>,
  isItsColor: (pixel: Pixel) => boolean,
) {
  const xs = picture
    .all()
    .flatMap((pixel, index) => (isItsColor(pixel) ? index % picture.width : []));
  if (xs.length < 1000) throw new Error('No figure of that colour is in the picture.');
  const meanOf = (values: number[]) => values.reduce((sum, x) => sum + x) / values.length;
  return { x: meanOf(xs), lean: meanOf(xs.slice(0, xs.length / 20)) - meanOf(xs) };
}
