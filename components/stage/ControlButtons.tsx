import type { ReactElement } from 'react';
import type { Performer } from '@/hooks/stage/usePerformer';
import { StageButton } from './StageButton';

/** Switches between hand and drag, and offers what the one in use needs. */
export function ControlButtons({ performer }: { performer: Performer }): ReactElement | null {
  const { control, rods, switchControl, setGesturesShown } = performer;
  if (control === 'none') return null;
  return control === 'hand' ? (
    <>
      <StageButton icon="gesture-tap" caption="Drag" label="Move by drag" onPress={switchControl} />
      <StageButton icon="help" caption="Gestures" onPress={() => setGesturesShown(true)} />
    </>
  ) : (
    <>
      <StageButton
        icon="hand-back-right-outline"
        caption="Hand"
        label="Move by hand"
        onPress={switchControl}
      />
      <StageButton icon="swap-horizontal" caption="Turn" onPress={rods.turn} />
    </>
  );
}
