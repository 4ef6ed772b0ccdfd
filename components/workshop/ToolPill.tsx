import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { colors, radii, space } from '@/styles/theme';
import type { ToolId } from '@/types/editor';
import { TOOL_WORDS } from './toolWords';

// Five names share the width, so they grow less than other text does.
const MAX_NAME_SCALE = 1.3;

interface ToolPillProps {
  tool: ToolId;
  isSelected: boolean;
  isOnNight: boolean;
  onPress: () => void;
}

export function ToolPill({ tool, isOnNight, ...control }: ToolPillProps): ReactElement {
  const { name, icon } = TOOL_WORDS[tool];
  const tone = isOnNight && !control.isSelected ? 'onNight' : 'ink';
  return (
    <Tappable
      {...control}
      role="radio"
      label={name}
      style={[styles.pill, isOnNight && styles.night, control.isSelected && styles.chosen]}
    >
      <Icon name={icon} size={20} tone={tone} />
      <AppText
        variant="caption"
        tone={tone}
        maxFontSizeMultiplier={MAX_NAME_SCALE}
        style={styles.name}
      >
        {name}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.field,
  },
  night: { backgroundColor: colors.nightRaised },
  chosen: { backgroundColor: colors.accent },
  name: { fontWeight: '600' },
});
