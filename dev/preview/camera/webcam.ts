import { trackedSize } from '@/domain/hand/tracker/frameSize';
import type { RgbImage } from '@/types/hand';

export function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video: true });
}

export function stopWebcam(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

/** The frame on show, shrunk and mirrored as the phone's resize plugin would give it. */
export function readMirrored(video: HTMLVideoElement): RgbImage {
  const { width, height } = trackedSize({ width: video.videoWidth, height: video.videoHeight });
  const sheet = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!sheet) throw new Error('The browser gave no canvas.');
  sheet.scale(-1, 1);
  sheet.drawImage(video, -width, 0, width, height);

  const rgba = sheet.getImageData(0, 0, width, height).data;
  const pixels = new Uint8Array(width * height * 3);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = rgba[index + Math.floor(index / 3)];
  }
  return { width, height, pixels };
}
