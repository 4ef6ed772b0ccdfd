import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { colors, space } from '@/styles/theme';

const FOLDS = Array.from({ length: 14 }, (_, fold) => fold);

/** Closes over the cloth at the end of a play. Its children are what can be done next. */
export function Curtain({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.curtain}>
      <View style={styles.folds}>
        {FOLDS.map((fold) => (
          <LinearGradient
            key={fold}
            colors={[colors.curtainFold, colors.curtain, colors.curtainFold]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.fold}
          />
        ))}
      </View>
      <AppText role="heading" variant="hero" tone="accent">
        The End
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  curtain: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.lg,
    backgroundColor: colors.curtainFold,
  },
  folds: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  fold: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.md },
});
