import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { PillButton } from '@/components/common/PillButton';
import type { Pose } from '@/types/pose';
import type { CastMember, Direction, PoseReader, StageScene } from '@/types/stage';
import { StageButton } from './StageButton';

export interface TheatreProps {
  /** The play's title, which names its takes. */
  title: string;
  /** The roles stand on the stage in this order. */
  cast: CastMember[];
  scene: StageScene;
  myRoleId: string | null;
  /** Null for a guest, who watches the host choose. */
  direction: Direction | null;
  /** Closes the curtains on "The End", with these buttons under it. */
  ending?: ReactNode;
  /** Called with my puppet's pose at every display frame. */
  onPose?: (pose: Pose) => void;
  /** Called for every other role at every display frame. */
  readPose?: PoseReader;
  /** Called by Leave and by Android's back button. */
  onLeave: () => void;
  /** Up to two more `StageButton`s. */
  buttons?: ReactNode;
  /** Banners and dialogs, over everything else. */
  children?: ReactNode;
}

/** The whole show, alone or in a room. */
export function Theatre({
  scene,
  direction,
  ending,
  onLeave,
  buttons,
  children,
}: TheatreProps): ReactElement {
  return (
    <View>
      <StageButton icon="close" caption="Leave" onPress={onLeave} />
      {buttons}
      <AppText tone="onNight">{scene.narration}</AppText>
      {direction && <PillButton label="Next" onPress={direction.onNext} />}
      {ending}
      {children}
    </View>
  );
}
