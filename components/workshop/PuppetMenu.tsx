import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { MenuSheet } from '@/components/common/MenuSheet';
import type { PuppetList, PuppetQuestion } from '@/hooks/workshop/usePuppetList';
import { RenameDialog } from './RenameDialog';

interface PuppetMenuProps {
  question: PuppetQuestion;
  list: PuppetList;
}

export function PuppetMenu({ question: { kind, puppet }, list }: PuppetMenuProps): ReactElement {
  const close = (): void => list.ask(null);
  if (kind === 'rename') return <RenameDialog puppet={puppet} onClose={close} />;
  if (kind === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete “${puppet.name}”?`}
        message={list.warningFor(puppet.id)}
        confirmLabel="Delete"
        isDestructive
        onConfirm={() => list.remove(puppet.id)}
        onCancel={close}
      />
    );
  }
  return (
    <MenuSheet
      title={puppet.name}
      onClose={close}
      items={[
        { label: 'Open', icon: 'arrow-top-right', onChoose: () => list.open(puppet.id) },
        {
          label: 'Rename',
          icon: 'pencil-outline',
          onChoose: () => list.ask({ kind: 'rename', puppet }),
        },
        { label: 'Duplicate', icon: 'content-copy', onChoose: () => list.duplicate(puppet.id) },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDestructive: true,
          onChoose: () => list.ask({ kind: 'delete', puppet }),
        },
      ]}
    />
  );
}
