import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { countCharacters } from '@/domain/text';
import { colors, radii, space, typeScale } from '@/styles/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  /** Shows a counter. Typing past it is allowed, as cutting the text would break pinyin input. */
  limit?: number;
  error?: string;
}

export function TextField({ label, limit, error, style, ...input }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const count = countCharacters(input.value);

  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="label" style={styles.label}>
          {label}
        </AppText>
        {limit !== undefined && (
          <AppText variant="caption" tone={count > limit ? 'danger' : 'quiet'}>
            {count}/{limit}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.quiet}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...input}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  label: { flex: 1 },
  input: {
    minHeight: 48,
    padding: space.md,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.paper,
    color: colors.ink,
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: 104, maxHeight: 200, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineColor: colors.accent,
  },
  invalid: { borderColor: colors.danger },
});
