import type { ISkiaViewApiWeb } from '@shopify/react-native-skia/lib/typescript/src/specs/NativeSkiaModule.web';
import type { View } from 'react-native';

declare const SkiaViewApi: ISkiaViewApiWeb;

/**
 * A browser clears a WebGL canvas once it has shown it, so view-shot finds it blank. This has Skia
 * draw again, and reads the canvas within that same frame.
 */
export async function captureElement(view: View): Promise<Uint8Array> {
  const canvas = (view as unknown as HTMLElement).querySelector('canvas');
  if (!canvas) throw new Error('There is no canvas in this view.');
  Object.values(SkiaViewApi.views).forEach((skiaView) => skiaView.redraw());
  const jpeg = await new Promise<Blob | null>((resolve) =>
    requestAnimationFrame(() => canvas.toBlob(resolve, 'image/jpeg')),
  );
  if (!jpeg) throw new Error('The canvas could not be read.');
  return new Uint8Array(await jpeg.arrayBuffer());
}
