import type { ReactElement } from 'react';
import emptyPicture from '@/assets/empty/workshop.webp';
import { CardGrid } from '@/components/common/CardGrid';
import { EmptyState } from '@/components/common/EmptyState';
import { FailureBanner } from '@/components/common/FailureBanner';
import { PictureCard } from '@/components/common/PictureCard';
import { PillButton } from '@/components/common/PillButton';
import { StoredPicture } from '@/components/common/StoredPicture';
import { TabFrame } from '@/components/common/TabFrame';
import { TwoChoiceSheet } from '@/components/common/TwoChoiceSheet';
import { UnreadableNotice } from '@/components/common/UnreadableNotice';
import { PuppetMenu } from '@/components/workshop/PuppetMenu';
import { STAGE_NAMES } from '@/domain/puppet/stages';
import { PORTRAIT_ASPECT } from '@/drawing/puppetPictures';
import { usePuppetList } from '@/hooks/workshop/usePuppetList';

export function WorkshopScreen(): ReactElement {
  const list = usePuppetList();
  const { question, ask } = list;

  return (
    <TabFrame
      title="Workshop"
      mainAction={
        <PillButton label="Create" icon="plus" isLarge onPress={() => ask({ kind: 'create' })} />
      }
    >
      <CardGrid
        items={list.puppets}
        header={<UnreadableNotice noun="puppet" faults={list.faults} />}
        whenEmpty={
          <EmptyState
            art={emptyPicture}
            title="No puppets yet"
            message="Choose a pattern, carve it and dye it. Your first one takes about ten minutes."
          />
        }
        renderCard={(puppet) => (
          <PictureCard
            name={puppet.name}
            detail={STAGE_NAMES[puppet.stage]}
            picture={<StoredPicture path={puppet.thumbnailPath} icon="draw" />}
            pictureAspect={PORTRAIT_ASPECT}
            onPress={() => list.open(puppet.id)}
            onMore={() => ask({ kind: 'menu', puppet })}
          />
        )}
      />
      <FailureBanner failure={list.copying.failure} onClose={list.copying.forget} />
      {question?.kind === 'create' ? (
        <TwoChoiceSheet
          title="New puppet"
          onClose={() => ask(null)}
          choices={[
            {
              label: 'Template',
              detail: 'Start from a traditional figure',
              icon: 'account-multiple-outline',
              onChoose: list.chooseTemplate,
            },
            {
              label: 'Draw',
              detail: 'Outline each part yourself',
              icon: 'draw',
              onChoose: list.drawFromNothing,
            },
          ]}
        />
      ) : (
        question && <PuppetMenu question={question} list={list} />
      )}
    </TabFrame>
  );
}
