import type { Sharing } from '@/types/services';

/** A shared file is downloaded, and shared text is copied. */
export const browserSharing: Sharing = {
  async shareFile(uri) {
    const [href, name] = uri.split('#');
    Object.assign(document.createElement('a'), {
      href,
      download: decodeURIComponent(name),
    }).click();
  },
  shareText: (text) => navigator.clipboard.writeText(text),
};
