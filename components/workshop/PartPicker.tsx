import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { hasWorkAt } from '@/domain/editor/copying';
import { outlineOrGuide } from '@/domain/editor/outlining';
import { partOfKind } from '@/domain/editor/workpiece';
import { PART_NAMES } from '@/domain/puppet/skeleton';
import { isDrawn } from '@/domain/puppet/stages';
import { colors, radii, space } from '@/styles/theme';
import type { MakingStep, PartArt, PartKind } from '@/types/puppet';
import { ShapeOption } from './ShapeOption';

const ORDER: PartKind[] = [
  'head',
  'torso',
  'legs',
  'upperArmR',
  'forearmR',
  'upperArmL',
  'forearmL',
];

interface PartPickerProps {
  step: MakingStep;
  parts: PartArt[];
  chosen: PartKind | null;
  isOnNight: boolean;
  onChoose: (kind: PartKind) => void;
}

/** The seven parts. A tick marks each that has been worked on at this step. */
export function PartPicker({
  step,
  parts,
  chosen,
  isOnNight,
  onChoose,
}: PartPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Part" style={styles.row}>
      {ORDER.map((kind) => partOfKind(parts, kind)).map((part) => (
        <ShapeOption
          key={part.kind}
          label={PART_NAMES[part.kind]}
          path={outlineOrGuide(part)}
          isFaint={!isDrawn(part)}
          isSelected={part.kind === chosen}
          isOnNight={isOnNight}
          onPress={() => onChoose(part.kind)}
          style={styles.part}
        >
          {hasWorkAt(step, part) && (
            <View style={styles.tick}>
              <Icon name="check-bold" size={10} tone="paper" />
            </View>
          )}
        </ShapeOption>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingHorizontal: space.md, paddingTop: space.xs },
  part: { flex: 1 },
  tick: {
    position: 'absolute',
    top: -3,
    right: -2,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.success,
  },
});
