import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, effects, radii, space } from '@/styles/theme';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const KINDS = {
  primary: { ground: colors.accent, tone: 'ink' },
  soft: { ground: colors.accentSoft, tone: 'ink' },
  secondary: { ground: colors.field, tone: 'ink' },
  danger: { ground: colors.danger, tone: 'paper' },
  caution: { ground: colors.dangerSoft, tone: 'danger' },
  night: { ground: colors.nightRaised, tone: 'onNight' },
} satisfies Record<string, { ground: string; tone: Tone }>;

interface PillButtonProps extends Pick<
  TappableProps,
  'label' | 'onPress' | 'isDisabled' | 'style'
> {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** The screen's main action. */
  isLarge?: boolean;
  isBusy?: boolean;
}

export function PillButton({
  label,
  onPress,
  kind = 'primary',
  icon,
  isLarge,
  isBusy,
  isDisabled,
  style,
}: PillButtonProps): ReactElement {
  const { ground, tone } = KINDS[kind];
  return (
    <Tappable
      label={label}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      style={[styles.pill, isLarge && styles.large, { backgroundColor: ground }, style]}
    >
      {isBusy && <ActivityIndicator color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} size={isLarge ? 24 : 20} />}
      <AppText variant={isLarge ? 'heading' : 'strong'} tone={tone} isCentred style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radii.round,
  },
  large: { minHeight: 56, minWidth: 190, paddingHorizontal: space.xxl, ...effects.floating },
  label: { flexShrink: 1 },
});
