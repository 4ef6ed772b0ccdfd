import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '@/types/services';

export const phoneSharing: Sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),

  async shareText(message) {
    await Share.share({ message });
  },
};
