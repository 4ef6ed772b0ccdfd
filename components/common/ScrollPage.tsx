import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { space } from '@/styles/theme';

// Leaves a field's error line in view above the keyboard.
const KEYBOARD_GAP = 60;

/** A padded column that scrolls, and keeps the focused field above the keyboard. */
export function ScrollPage({ children }: { children: ReactNode }): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: space.xl, padding: space.lg },
});
