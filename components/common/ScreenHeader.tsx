import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles/theme';
import { AppText } from './AppText';
import { WayBack } from './WayBack';

export interface ScreenHeaderProps {
  title: string;
  /** Buttons at the right. */
  actions?: ReactNode;
  isOnNight?: boolean;
}

export function ScreenHeader({ title, actions, isOnNight }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <WayBack isOnNight={isOnNight} />
      <AppText
        role="heading"
        variant="title"
        tone={isOnNight ? 'onNight' : 'ink'}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  title: { flex: 1, marginLeft: space.xs },
});
