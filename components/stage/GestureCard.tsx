import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ButtonRow } from '@/components/common/ButtonRow';
import { Overlay } from '@/components/common/Overlay';
import { PillButton } from '@/components/common/PillButton';
import { colors, radii, space } from '@/styles/theme';
import { GestureDrawing, type GestureName } from './GestureDrawing';

interface GestureProps {
  name: GestureName;
  title: string;
  how: string;
}

function Gesture({ name, title, how }: GestureProps): ReactElement {
  return (
    <View accessible style={styles.gesture}>
      <View style={styles.drawing}>
        <GestureDrawing name={name} />
      </View>
      <AppText variant="label" isCentred>
        {title}
      </AppText>
      <AppText variant="caption" tone="quiet" isCentred>
        {how}
      </AppText>
    </View>
  );
}

/** Teaches the four gestures. They go in pairs, so that they wrap to two even rows. */
export function GestureCard({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <Overlay kind="dialog" title="Your hand is the puppet" onClose={onClose}>
      <View style={styles.gestures}>
        <View style={styles.pair}>
          <Gesture name="move" title="Walk" how="Raise an open hand and move it" />
          <Gesture name="tilt" title="Bow" how="Tilt your hand to either side" />
        </View>
        <View style={styles.pair}>
          <Gesture name="fingers" title="Wave" how="Spread your index and little fingers" />
          <Gesture name="pinch" title="Look back" how="Pinch your thumb and index finger" />
        </View>
      </View>
      <ButtonRow>
        <PillButton label="Got it" onPress={onClose} />
      </ButtonRow>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  gestures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.md },
  pair: { flexDirection: 'row', flexGrow: 1, flexBasis: 220, gap: space.sm },
  gesture: { flex: 1 },
  drawing: {
    aspectRatio: 1.25,
    marginBottom: space.xs,
    padding: space.xs,
    borderRadius: radii.md,
    backgroundColor: colors.accentSoft,
  },
});
