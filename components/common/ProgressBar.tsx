import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/styles/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
}

export function ProgressBar({ label, share }: ProgressBarProps): ReactElement {
  const percent = Math.round(share * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: space.sm,
    borderRadius: radii.round,
    backgroundColor: colors.line,
  },
  done: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accent },
});
