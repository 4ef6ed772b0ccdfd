import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { colors, effects, radii } from '@/styles/theme';
import { TOOL_SIZES, type ToolSize } from '@/types/editor';

const SIZES = {
  fine: { label: 'Fine', dot: 7 },
  medium: { label: 'Medium', dot: 14 },
  broad: { label: 'Broad', dot: 24 },
};

interface SizePickerProps {
  chosen: ToolSize;
  isOnNight: boolean;
  onChoose: (size: ToolSize) => void;
}

export function SizePicker({ chosen, isOnNight, onChoose }: SizePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Size" style={[styles.capsule, isOnNight && styles.night]}>
      {TOOL_SIZES.map((size) => (
        <Tappable
          key={size}
          role="radio"
          label={SIZES[size].label}
          isSelected={size === chosen}
          onPress={() => onChoose(size)}
          style={[styles.option, size === chosen && styles.chosen]}
        >
          <Icon
            name="circle"
            size={SIZES[size].dot}
            tone={isOnNight && size !== chosen ? 'onNight' : 'ink'}
          />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { borderRadius: radii.round, backgroundColor: colors.paper, ...effects.card },
  night: { backgroundColor: colors.nightRaised },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  chosen: { backgroundColor: colors.accent },
});
