import type { ReactElement } from 'react';
import emptyPicture from '@/assets/empty/stage.webp';
import { CardGrid } from '@/components/common/CardGrid';
import { EmptyState } from '@/components/common/EmptyState';
import { PictureCard } from '@/components/common/PictureCard';
import { PillButton } from '@/components/common/PillButton';
import { StoredPicture } from '@/components/common/StoredPicture';
import { TabFrame } from '@/components/common/TabFrame';
import { TwoChoiceSheet } from '@/components/common/TwoChoiceSheet';
import { UnreadableNotice } from '@/components/common/UnreadableNotice';
import { STAGE_ASPECT } from '@/domain/stage/layout';
import { whenRecorded } from '@/domain/stage/takes';
import { useStageTab } from '@/hooks/stage/useStageTab';

export function StageScreen(): ReactElement {
  const tab = useStageTab();
  return (
    <TabFrame
      title="Stage"
      mainAction={
        <PillButton
          isLarge
          icon="play"
          label="Perform"
          onPress={() => tab.setIsChoosingShow(true)}
        />
      }
    >
      <CardGrid
        items={tab.takes}
        header={<UnreadableNotice noun="take" faults={tab.faults} />}
        renderCard={(take) => (
          <PictureCard
            name={take.title}
            detail={whenRecorded(take)}
            picture={<StoredPicture path={take.framePaths[0]} icon="filmstrip" />}
            pictureAspect={STAGE_ASPECT}
            onPress={() => tab.openTake(take)}
          />
        )}
        whenEmpty={
          <EmptyState
            art={emptyPicture}
            title="The lamp is lit"
            message="Perform a script with your own hand, alone or with others. The takes that you record are kept here."
          />
        }
      />
      {tab.isChoosingShow && (
        <TwoChoiceSheet
          title="Perform"
          onClose={() => tab.setIsChoosingShow(false)}
          choices={[
            {
              label: 'Solo',
              detail: 'Play one role on this phone',
              icon: 'hand-back-right-outline',
              onChoose: tab.performSolo,
            },
            {
              label: 'Room',
              detail: 'Play live with up to five others',
              icon: 'account-group-outline',
              onChoose: tab.performInRoom,
            },
          ]}
        />
      )}
    </TabFrame>
  );
}
