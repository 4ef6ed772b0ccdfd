import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/styles/theme';
import { ChoicePill } from './ChoicePill';

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
}

export function ChoiceRow<Value extends string>({
  label,
  options,
  chosen,
  onChoose,
}: ChoiceRowProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <ChoicePill
          key={option.value}
          label={option.label}
          isSelected={option.value === chosen}
          onPress={() => onChoose(option.value)}
          style={styles.option}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  option: { flexGrow: 1 },
});
