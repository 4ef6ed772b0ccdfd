import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '@/styles/theme';
import { AppText } from './AppText';

interface WaitingProps {
  message: string;
  isOnNight?: boolean;
}

export function Waiting({ message, isOnNight }: WaitingProps): ReactElement {
  return (
    <View aria-live="polite" style={styles.waiting}>
      <ActivityIndicator
        aria-label={message}
        size="large"
        color={isOnNight ? colors.accent : colors.accentInk}
      />
      <AppText tone={isOnNight ? 'onNightQuiet' : 'quiet'} isCentred>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
});
