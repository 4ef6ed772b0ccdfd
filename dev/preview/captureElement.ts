import type { View } from 'react-native';

export async function captureElement(_view: View): Promise<Uint8Array> {
  throw new Error('The preview cannot capture a view.');
}
