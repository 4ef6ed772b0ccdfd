import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Overlay } from '@/components/common/Overlay';
import { useSceneBackdrops } from '@/hooks/scripts/useSceneBackdrops';
import type { Scene } from '@/types/script';
import { BackdropGrid } from './BackdropGrid';
import { GenerateControl } from './GenerateControl';

export function SceneBackdrops({ scene }: { scene: Scene }): ReactElement {
  const { question, ask, ...backdrops } = useSceneBackdrops(scene);
  const close = (): void => ask(null);

  return (
    <>
      <GenerateControl
        isPending={scene.genState === 'pending'}
        hasPrompt={scene.prompt.trim() !== ''}
        isOnline={backdrops.isOnline}
        failure={backdrops.failure}
        onGenerate={backdrops.generate}
        onCancel={backdrops.cancel}
      />
      {scene.backdropPaths.length > 0 && (
        <BackdropGrid
          label="Backdrop"
          paths={scene.backdropPaths}
          selectedIndex={scene.selectedBackdrop}
          onChoose={backdrops.select}
          onDelete={(path) => ask({ kind: 'delete', path })}
        />
      )}
      {question?.kind === 'replace' && (
        <Overlay kind="sheet" title="Replace which one?" onClose={close}>
          <AppText tone="quiet">
            A scene keeps four backdrops. The one you choose stays until the new one has come.
          </AppText>
          <BackdropGrid
            label="Replace backdrop"
            paths={scene.backdropPaths}
            selectedIndex={null}
            onChoose={backdrops.replace}
          />
        </Overlay>
      )}
      {question?.kind === 'delete' && (
        <ConfirmDialog
          title="Delete this backdrop?"
          message="The same picture cannot be generated again."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => backdrops.remove(question.path)}
          onCancel={close}
        />
      )}
    </>
  );
}
