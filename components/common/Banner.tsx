import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, effects, radii, space, TOUCH_SIZE } from '@/styles/theme';
import { AppText } from './AppText';
import { PillButton } from './PillButton';

// Under the header, so that Back stays within reach.
const HEADER_CLEARANCE = 64;
// A banner that may stay for long also keeps clear of the workbench's parts and buttons.
const LASTING_CLEARANCE = 232;

interface BannerProps {
  message: string;
  isBusy?: boolean;
  isLasting?: boolean;
  action?: { label: string; onPress: () => void };
}

/** A dark message that floats near the top of the screen. */
export function Banner({ message, isBusy, isLasting, action }: BannerProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        { top: insets.top + (isLasting ? LASTING_CLEARANCE : HEADER_CLEARANCE) },
      ]}
    >
      {isBusy && <ActivityIndicator color={colors.accent} />}
      <AppText role="alert" variant="label" tone="paper" style={styles.message}>
        {message}
      </AppText>
      {action && <PillButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: '92%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.ink,
    ...effects.floating,
  },
  message: { flexShrink: 1 },
});
