import type { ReactElement } from 'react';
import { Notice } from '@/components/common/Notice';
import { PillButton } from '@/components/common/PillButton';
import { ProgressBar } from '@/components/common/ProgressBar';
import { countLoaded } from '@/stores/room/artExchange';
import type { RoomArt } from '@/types/room';

interface ArtProgressProps {
  art: RoomArt;
  onRetry: () => void;
}

export function ArtProgress({ art, onRetry }: ArtProgressProps): ReactElement | null {
  const loaded = countLoaded(art);
  if (art.failure) {
    return (
      <Notice isError message={art.failure}>
        <PillButton label="Retry" icon="refresh" onPress={onRetry} />
      </Notice>
    );
  }
  if (loaded === art.total) return null;
  return (
    <Notice
      icon="download-outline"
      message={`Loading puppets and backdrops: ${loaded} of ${art.total}`}
    >
      <ProgressBar label="Loading puppets and backdrops" share={loaded / art.total} />
    </Notice>
  );
}
