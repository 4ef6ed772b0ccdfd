import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, space } from '@/styles/theme';

interface FloatingCardProps {
  side: 'left' | 'right';
  children: ReactNode;
}

/** A white card over one side of a landscape screen. The rest of the screen goes on working. */
export function FloatingCard({ side, children }: FloatingCardProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.card, { top: insets.top + space.sm, [side]: insets[side] + space.sm }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    width: '42%',
    maxHeight: '90%',
    borderRadius: radii.lg,
    backgroundColor: colors.paper,
  },
  content: { padding: space.lg },
});
