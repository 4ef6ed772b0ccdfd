import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/styles/theme';
import { AppText } from './AppText';

/** A few words at the foot of a canvas. */
export function Caption({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <AppText variant="caption" tone="onNight" isCentred>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    bottom: space.sm,
    alignSelf: 'center',
    maxWidth: '94%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.md,
    backgroundColor: colors.nightPanel,
    pointerEvents: 'none',
  },
});
