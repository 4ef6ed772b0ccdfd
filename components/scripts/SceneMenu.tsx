import type { ReactElement } from 'react';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { MenuSheet, type MenuItem } from '@/components/common/MenuSheet';
import { nameOfScene } from '@/domain/script/display';
import type { Scene } from '@/types/script';

export interface SceneQuestion {
  kind: 'menu' | 'delete';
  scene: Scene;
}

interface SceneMenuProps {
  question: SceneQuestion;
  sceneCount: number;
  onAsk: (question: SceneQuestion | null) => void;
  onMove: (from: number, to: number) => void;
  onRemove: (sceneId: string) => void;
}

/** Moves a scene without dragging, or deletes it after asking. */
export function SceneMenu({
  question,
  sceneCount,
  onAsk,
  onMove,
  onRemove,
}: SceneMenuProps): ReactElement {
  const { scene } = question;
  const { order } = scene;
  const close = (): void => onAsk(null);

  function handleDelete(): void {
    close();
    onRemove(scene.id);
  }

  if (question.kind === 'delete') {
    return (
      <ConfirmDialog
        title={`Delete ${nameOfScene(scene)}?`}
        message="Its narration and backdrops go with it, and so does any choice that leads to it."
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
        onCancel={close}
      />
    );
  }

  const items: MenuItem[] = [];
  if (order > 0)
    items.push({ label: 'Move up', icon: 'arrow-up', onChoose: () => onMove(order, order - 1) });
  if (order < sceneCount - 1)
    items.push({
      label: 'Move down',
      icon: 'arrow-down',
      onChoose: () => onMove(order, order + 1),
    });
  items.push({
    label: 'Delete',
    icon: 'trash-can-outline',
    isDestructive: true,
    onChoose: () => onAsk({ kind: 'delete', scene }),
  });

  return <MenuSheet title={nameOfScene(scene)} items={items} onClose={close} />;
}
