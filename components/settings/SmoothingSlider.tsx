import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { colors, TOUCH_SIZE } from '@/styles/theme';

interface SmoothingSliderProps {
  value: number;
  onChange: (value: number) => void;
}

export function SmoothingSlider({ value, onChange }: SmoothingSliderProps): ReactElement {
  return (
    <View>
      <Slider
        accessibilityLabel="Motion smoothing"
        minimumValue={0}
        maximumValue={1}
        step={0.05}
        value={value}
        // The native slider counts in single precision, so 0.35 arrives as 0.3499999.
        onValueChange={(moved) => onChange(Number(moved.toFixed(2)))}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.fieldLine}
        thumbTintColor={colors.ink}
        style={styles.slider}
      />
      <View style={styles.scale}>
        <AppText variant="detail" tone="quiet">
          Quick
        </AppText>
        <AppText variant="label">{value.toFixed(2)}</AppText>
        <AppText variant="detail" tone="quiet">
          Steady
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
});
