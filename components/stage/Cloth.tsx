import { useMemo, useState, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureCanvas } from '@/components/common/PictureCanvas';
import { remember } from '@/domain/remember';
import { homePose } from '@/domain/stage/homePose';
import { stagingForCast } from '@/domain/stage/layout';
import { createUnderstudy, type Understudy } from '@/domain/stage/understudy';
import { useGrips } from '@/hooks/stage/useGrips';
import type { Performer } from '@/hooks/stage/usePerformer';
import { useStagePicture } from '@/hooks/stage/useStagePicture';
import type { Size } from '@/types/geometry';
import type { Pose } from '@/types/pose';
import type { CastMember, Company } from '@/types/stage';
import { DragHandles } from './DragHandles';

interface ClothProps {
  size: Size;
  cast: CastMember[];
  backdrop: Uint8Array | null;
  performer: Performer;
  company: Company | undefined;
  /** Given the view that holds the picture and nothing else, for takes. */
  pictureRef: RefObject<View | null>;
}

/** The lit cloth, with every role's puppet on it. */
export function Cloth({
  size,
  cast,
  backdrop,
  performer,
  company,
  pictureRef,
}: ClothProps): ReactElement {
  const staging = useMemo(() => stagingForCast(cast.length), [cast.length]);
  const isDragged = performer.control === 'drag';
  const grips = useGrips(
    isDragged ? performer.role?.parts : undefined,
    performer.rods,
    size,
    staging,
  );
  const [understudies] = useState(() => new Map<string, Understudy>());

  function playMine(elapsedMs: number): Pose {
    const pose = performer.rods.step(elapsedMs);
    grips.follow(pose);
    company?.offerPose(pose);
    return pose;
  }

  const picture = useStagePicture(size, staging, (elapsedMs, nowMs) => ({
    backdrop,
    figures: cast.flatMap((member, place) => {
      const { roleId, parts } = member;
      if (!parts) return [];
      if (member === performer.role) return { parts, pose: playMine(elapsedMs) };
      const understudy = remember(understudies, roleId, createUnderstudy);
      const played = company?.readPose(roleId, nowMs) ?? null;
      return { parts, pose: understudy(played, homePose(place, cast.length), elapsedMs) };
    }),
  }));

  return (
    <>
      <View
        ref={pictureRef}
        collapsable={false}
        accessible
        role="img"
        aria-label={`The stage, with ${cast.map(({ name }) => name).join(', ')}`}
        style={StyleSheet.absoluteFill}
      >
        <PictureCanvas picture={picture} />
      </View>
      {isDragged && <DragHandles grips={grips} />}
    </>
  );
}
