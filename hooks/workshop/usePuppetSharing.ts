import { useServices } from '@/context/AppContext';
import { portraitPng } from '@/drawing/puppetPictures';
import { nextFrame } from '@/hooks/common/nextFrame';
import { useAttempt, type Attempt } from '@/hooks/common/useAttempt';
import { writePartsArchive, writePoster } from '@/repositories/puppetPictureRepository';
import type { Puppet } from '@/types/puppet';

const SHARE_FAILED = 'The puppet could not be shared. Free some space, then try again.';

interface PuppetSharing extends Attempt {
  sharePicture: () => void;
  shareParts: () => void;
}

export function usePuppetSharing(puppet: Puppet): PuppetSharing {
  const { files, sharing } = useServices();
  const attempt = useAttempt();

  function share(mimeType: string, write: () => Promise<string>): Promise<void> {
    return attempt.run(async () => {
      await nextFrame();
      await sharing.shareFile(files.uriOf(await write()), mimeType);
    }, SHARE_FAILED);
  }

  return {
    ...attempt,
    sharePicture: () =>
      share('image/png', () => writePoster(files, puppet, portraitPng(puppet.parts, 'poster'))),
    shareParts: () => share('application/zip', () => writePartsArchive(files, puppet)),
  };
}
