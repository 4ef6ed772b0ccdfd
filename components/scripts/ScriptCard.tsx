import type { ReactElement } from 'react';
import { PictureCard } from '@/components/common/PictureCard';
import { StoredPicture } from '@/components/common/StoredPicture';
import { whyNotPerformable } from '@/domain/script/casting';
import { coverPathOf, sizeOf, titleOf } from '@/domain/script/display';
import type { PuppetSummary } from '@/types/puppet';
import type { Script } from '@/types/script';

interface ScriptCardProps {
  script: Script;
  puppets: PuppetSummary[];
  onPress: () => void;
  onMore: () => void;
}

export function ScriptCard({ script, puppets, ...actions }: ScriptCardProps): ReactElement {
  return (
    <PictureCard
      name={titleOf(script)}
      detail={sizeOf(script)}
      warning={whyNotPerformable(script, puppets)}
      picture={<StoredPicture path={coverPathOf(script, puppets)} icon="script-text-outline" />}
      {...actions}
    />
  );
}
