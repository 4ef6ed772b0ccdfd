import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CameraTroubleNotice } from '@/components/camera/CameraTroubleNotice';
import { HandCameraView } from '@/components/camera/HandCameraView';
import { FloatingCard } from '@/components/common/FloatingCard';
import { PillButton } from '@/components/common/PillButton';
import type { Performer } from '@/hooks/stage/usePerformer';
import { GestureCard } from './GestureCard';

/** The unseen camera with its card of gestures, or the reason that it cannot run. */
export function PerformerCamera({ performer }: { performer: Performer }): ReactElement | null {
  const { trouble, control, hand, rods } = performer;
  if (trouble) {
    return (
      // On the side where the puppet is not, so that its handles work meanwhile.
      <FloatingCard side={rods.aimed().x > 0.5 ? 'left' : 'right'}>
        <CameraTroubleNotice trouble={trouble}>
          <PillButton label="Drag instead" onPress={performer.dismissTrouble} />
        </CameraTroubleNotice>
      </FloatingCard>
    );
  }
  if (control !== 'hand') return null;
  return (
    <>
      <HandCameraView
        isPictureShown={false}
        onSighting={hand.onSighting}
        onFailure={performer.onCameraFailure}
        style={styles.unseen}
      />
      {performer.areGesturesShown && (
        <GestureCard onClose={() => performer.setGesturesShown(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1 },
});
