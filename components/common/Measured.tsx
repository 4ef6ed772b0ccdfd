import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Size } from '@/types/geometry';

interface MeasuredProps {
  /** Called once the size is known. What it returns is centred, and cannot change that size. */
  children: (size: Size) => ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Takes all the room that is left, for content that needs to know how much that is. */
export function Measured({ children, style }: MeasuredProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    const isNew = width !== size?.width || height !== size.height;
    if (isNew && width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View testID="measured" onLayout={handleLayout} style={[styles.room, style]}>
      <View style={styles.content}>{size && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
