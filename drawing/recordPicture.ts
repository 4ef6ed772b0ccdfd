import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia';

/** Notes down a frame's drawing, for a canvas to show. Without `paint`, the frame is empty. */
export function recordPicture(paint?: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  if (paint) paint(canvas);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
