import { useEffect, useState } from 'react';
import { useServices, useStores } from '@/context/AppContext';
import { TAKE_FRAME_GAP_MS } from '@/domain/stage/takes';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useAttempt } from '@/hooks/common/useAttempt';
import type { Take } from '@/types/take';

interface TakeViewer {
  take: Take;
  /** The index of the frame on show. */
  frame: number;
  isPlaying: boolean;
  shareFailure: string | null;
  isDeleting: boolean;
  showFrame: (frame: number) => void;
  togglePlaying: () => void;
  shareFrame: () => void;
  setIsDeleting: (isDeleting: boolean) => void;
  confirmDelete: () => void;
}

export function useTake(takeId: string): TakeViewer {
  const navigation = useAppNavigation();
  const { files, sharing } = useServices();
  const { takes } = useStores();
  // Read once, so that a deleted take stays in view while its screen slides away.
  const [take] = useState(() => takes.getState().takes.find(({ id }) => id === takeId));
  if (!take) throw new Error('This take has been deleted.');
  const [frame, setFrame] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const share = useAttempt();

  useEffect(() => {
    if (!isPlaying) return;
    const advance = (): void => setFrame((shown) => (shown + 1) % take.framePaths.length);
    const timer = setInterval(advance, TAKE_FRAME_GAP_MS);
    return () => clearInterval(timer);
  }, [isPlaying, take]);

  return {
    take,
    frame,
    isPlaying,
    shareFailure: share.failure,
    isDeleting,
    setIsDeleting,
    togglePlaying: () => setIsPlaying(!isPlaying),

    showFrame(chosen) {
      setIsPlaying(false);
      setFrame(chosen);
    },

    shareFrame() {
      setIsPlaying(false);
      void share.run(
        () => sharing.shareFile(files.uriOf(take.framePaths[frame]), 'image/jpeg'),
        'This frame could not be shared. Try again.',
      );
    },

    confirmDelete() {
      setIsDeleting(false);
      takes.getState().remove(takeId);
      navigation.goBack();
    },
  };
}
