import { useMemo, useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { rigOf } from '@/domain/puppet/posing';
import { dragPose, marksOf, type Grip } from '@/domain/stage/drag';
import type { Staging } from '@/domain/stage/layout';
import { looksAlike } from '@/domain/stage/mixPoses';
import type { Rods } from '@/domain/stage/rods';
import type { Point, Size } from '@/types/geometry';
import type { Pose } from '@/types/pose';
import type { PartArt } from '@/types/puppet';

export interface Grips {
  /** Where each is on the cloth. Null until the figure has been shown. */
  points: SharedValue<Record<Grip, Point> | null>;
  /** Call it with the pose that is shown, at every frame. */
  follow: (pose: Pose) => void;
  grab: () => void;
  drag: (grip: Grip, moved: Point) => void;
}

/** Lets fingers work a figure's rods. With no figure, it does nothing. */
export function useGrips(
  parts: PartArt[] | undefined,
  rods: Rods,
  cloth: Size,
  staging: Staging,
): Grips {
  const rig = useMemo(() => parts && rigOf(parts), [parts]);
  const setting = useMemo(() => rig && { rig, cloth, staging }, [rig, cloth, staging]);
  const points = useSharedValue<Record<Grip, Point> | null>(null);
  const marked = useRef<{ setting: typeof setting; pose: Pose }>(null);
  const grabbed = useRef(rods.aimed());

  return {
    points,
    follow(pose) {
      if (
        !setting ||
        (marked.current?.setting === setting && looksAlike(marked.current.pose, pose))
      )
        return;
      marked.current = { setting, pose };
      points.set(marksOf(setting, pose));
    },
    grab() {
      grabbed.current = rods.aimed();
    },
    drag(grip, moved) {
      // The figure may have turned round since it was grabbed.
      const start = { ...grabbed.current, facing: rods.aimed().facing };
      if (setting) rods.aim(dragPose(setting, start, grip, moved), 0);
    },
  };
}
