import type { ReactElement } from 'react';
import emptyPicture from '@/assets/empty/scripts.webp';
import { CardGrid } from '@/components/common/CardGrid';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { MenuSheet } from '@/components/common/MenuSheet';
import { PillButton } from '@/components/common/PillButton';
import { TabFrame } from '@/components/common/TabFrame';
import { UnreadableNotice } from '@/components/common/UnreadableNotice';
import { ScriptCard } from '@/components/scripts/ScriptCard';
import { titleOf } from '@/domain/script/display';
import { useScriptList } from '@/hooks/scripts/useScriptList';

export function ScriptsScreen(): ReactElement {
  const { scripts, puppets, faults, question, ask, create, open, remove } = useScriptList();

  return (
    <TabFrame
      title="Scripts"
      mainAction={<PillButton label="Create" icon="plus" isLarge onPress={create} />}
    >
      <CardGrid
        items={scripts}
        header={<UnreadableNotice noun="script" faults={faults} />}
        whenEmpty={
          <EmptyState
            art={emptyPicture}
            title="No scripts yet"
            message="Write a short play: cast your puppets, tell the story and set each scene."
          />
        }
        renderCard={(script) => (
          <ScriptCard
            script={script}
            puppets={puppets}
            onPress={() => open(script)}
            onMore={() => ask({ kind: 'menu', script })}
          />
        )}
      />
      {question?.kind === 'menu' && (
        <MenuSheet
          title={titleOf(question.script)}
          onClose={() => ask(null)}
          items={[
            { label: 'Edit', icon: 'pencil-outline', onChoose: () => open(question.script) },
            {
              label: 'Delete',
              icon: 'trash-can-outline',
              isDestructive: true,
              onChoose: () => ask({ ...question, kind: 'delete' }),
            },
          ]}
        />
      )}
      {question?.kind === 'delete' && (
        <ConfirmDialog
          title={`Delete “${titleOf(question.script)}”?`}
          message="Its scenes and backdrops go with it. Your puppets and takes stay."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => remove(question.script)}
          onCancel={() => ask(null)}
        />
      )}
    </TabFrame>
  );
}
