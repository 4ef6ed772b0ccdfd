import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { effects, TOUCH_SIZE } from '@/styles/theme';

const LONG_PRESS_MS = 250;

export interface TappableProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  role?: 'button' | 'link' | 'radio' | 'switch';
  /** For a radio or a switch. */
  isSelected?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a label, a role, a thumb-sized target and a pressed look. */
export function Tappable({
  label,
  onPress,
  onLongPress,
  role = 'button',
  isSelected,
  isDisabled,
  style,
  children,
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_MS}
      style={({ pressed }) => [
        styles.target,
        isDisabled && effects.disabled,
        style,
        pressed && effects.pressed,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
});
