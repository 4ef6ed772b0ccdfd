import { File } from 'expo-file-system';
import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

export async function captureView(view: View): Promise<Uint8Array> {
  const uri = await captureRef(view, { format: 'jpg', quality: 0.85 });
  try {
    return await new File(uri).bytes();
  } finally {
    releaseCapture(uri);
  }
}
