import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureCanvas } from '@/components/common/PictureCanvas';
import { DragHandles } from '@/components/stage/DragHandles';
import { posedBox } from '@/domain/puppet/posing';
import { REST_POSE } from '@/domain/puppet/skeleton';
import { stagingForOne } from '@/domain/stage/layout';
import { createRods } from '@/domain/stage/rods';
import { useGrips } from '@/hooks/stage/useGrips';
import { useStagePicture } from '@/hooks/stage/useStagePicture';
import { radii } from '@/styles/theme';
import type { Size } from '@/types/geometry';
import type { PartArt } from '@/types/puppet';

interface LitFigureProps {
  parts: PartArt[];
  size: Size;
}

/** One figure, as large as fits in the lamplight, with handles to move it by. */
export function LitFigure({ parts, size }: LitFigureProps): ReactElement {
  const staging = useMemo(() => stagingForOne(posedBox(parts, REST_POSE), size), [parts, size]);
  const [rods] = useState(() => createRods(REST_POSE));
  const grips = useGrips(parts, rods, size, staging);
  const picture = useStagePicture(size, staging, (elapsedMs) => {
    const pose = rods.step(elapsedMs);
    grips.follow(pose);
    return { backdrop: null, figures: [{ parts, pose }] };
  });

  return (
    <View style={[size, styles.cloth]}>
      <View accessible role="img" aria-label="The whole figure, in the lamplight" style={size}>
        <PictureCanvas picture={picture} />
      </View>
      <DragHandles grips={grips} />
    </View>
  );
}

const styles = StyleSheet.create({
  cloth: { overflow: 'hidden', borderRadius: radii.lg },
});
