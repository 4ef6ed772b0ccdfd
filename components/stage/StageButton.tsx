import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { colors, radii, TOUCH_SIZE } from '@/styles/theme';

export const STAGE_BUTTON_WIDTH = 56;

const LOOKS = {
  plain: { ground: colors.nightRaised, tone: 'onNight' },
  accent: { ground: colors.accent, tone: 'ink' },
  alarm: { ground: colors.danger, tone: 'onNight' },
} as const;

interface StageButtonProps {
  icon: IconName;
  /** One short word under the icon. */
  caption: string;
  /** What a screen reader says, when the caption is not enough. */
  label?: string;
  look?: keyof typeof LOOKS;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A button in the wings of the theatre. */
export function StageButton({
  icon,
  caption,
  label = caption,
  look = 'plain',
  ...control
}: StageButtonProps): ReactElement {
  return (
    <Tappable label={label} {...control} style={styles.button}>
      <View style={[styles.disc, { backgroundColor: LOOKS[look].ground }]}>
        <Icon name={icon} tone={LOOKS[look].tone} />
      </View>
      <AppText variant="caption" tone="onNightQuiet" numberOfLines={1} adjustsFontSizeToFit>
        {caption}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { width: STAGE_BUTTON_WIDTH, alignItems: 'center', gap: 2 },
  disc: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
});
