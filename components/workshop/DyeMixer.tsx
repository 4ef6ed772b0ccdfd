import Slider from '@react-native-community/slider';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { processColor, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Overlay } from '@/components/common/Overlay';
import { PillButton } from '@/components/common/PillButton';
import { spread } from '@/domain/puppet/motifs/lines';
import { colors, radii, space, TOUCH_SIZE } from '@/styles/theme';

export interface Mixture {
  hue: number;
  strength: number;
  lightness: number;
}

const SLIDERS = [
  { quality: 'hue', label: 'Hue', most: 360 },
  { quality: 'strength', label: 'Strength', most: 100 },
  { quality: 'lightness', label: 'Lightness', most: 100 },
] as const;

export function hexOf({ hue, strength, lightness }: Mixture): string {
  const argb = Number(processColor(`hsl(${hue}, ${strength}%, ${lightness}%)`));
  return `#${(argb & 0xffffff).toString(16).padStart(6, '0')}`;
}

interface DyeMixerProps {
  start: Mixture;
  onMixed: (mixture: Mixture) => void;
  onClose: () => void;
}

export function DyeMixer({ start, onMixed, onClose }: DyeMixerProps): ReactElement {
  const [mixture, setMixture] = useState(start);
  const footer = <PillButton label="Use this colour" onPress={() => onMixed(mixture)} />;

  return (
    <Overlay kind="sheet" title="Mix a dye" footer={footer} onClose={onClose}>
      <View style={[styles.sample, { backgroundColor: hexOf(mixture) }]} />
      {SLIDERS.map(({ quality, label, most }) => {
        const [first, second, ...rest] = spread(7, (share) =>
          hexOf({ ...mixture, [quality]: share * most }),
        );
        return (
          <View key={quality}>
            <AppText variant="label">{label}</AppText>
            <View style={styles.track}>
              <LinearGradient
                colors={[first, second, ...rest]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 0 }}
                style={styles.range}
              />
              <Slider
                accessibilityLabel={label}
                maximumValue={most}
                step={1}
                value={start[quality]}
                tapToSeek
                onValueChange={(value) => setMixture((before) => ({ ...before, [quality]: value }))}
                minimumTrackTintColor="transparent"
                maximumTrackTintColor="transparent"
                thumbTintColor={colors.ink}
                style={styles.slider}
              />
            </View>
          </View>
        );
      })}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sample: { height: 56, borderRadius: radii.md },
  track: { justifyContent: 'center' },
  range: { position: 'absolute', left: 0, right: 0, height: space.md, borderRadius: radii.round },
  slider: { height: TOUCH_SIZE, minHeight: TOUCH_SIZE },
});
