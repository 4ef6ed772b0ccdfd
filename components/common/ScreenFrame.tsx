import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { space } from '@/styles/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { Wash } from './Wash';

interface ScreenFrameProps extends Omit<ScreenHeaderProps, 'isOnNight'> {
  children: ReactNode;
  /** The main action, at the bottom centre under the content. */
  footer?: ReactNode;
}

/** The frame of a screen that opens over the tabs. */
export function ScreenFrame({ children, footer, ...header }: ScreenFrameProps): ReactElement {
  return (
    <SafeAreaView style={styles.fill}>
      <Wash />
      <ScreenHeader {...header} />
      <View style={styles.fill}>{children}</View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
