import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface ChoicePillProps extends Omit<TappableProps, 'children' | 'role'> {
  isSelected: boolean;
  icon?: IconName;
}

/** One of a row of options: a tool, a style, a hand. */
export function ChoicePill({ icon, style, ...control }: ChoicePillProps): ReactElement {
  const tone = control.isSelected ? 'paper' : 'ink';
  return (
    <Tappable
      {...control}
      role="radio"
      style={[styles.pill, control.isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <AppText variant="label" tone={tone} style={styles.label}>
        {control.label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    borderRadius: radii.round,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.ink },
  label: { flexShrink: 1 },
});
