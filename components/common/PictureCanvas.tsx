import { Canvas, Picture, type SkPicture } from '@shopify/react-native-skia';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

/** Fills its parent with a picture that changes outside React. */
export const PictureCanvas = memo(function PictureCanvas({
  picture,
}: {
  picture: DerivedValue<SkPicture>;
}): ReactElement {
  return (
    <View style={styles.sheet}>
      <Canvas style={styles.canvas}>
        <Picture picture={picture} />
      </Canvas>
    </View>
  );
});

const styles = StyleSheet.create({
  sheet: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  canvas: { flex: 1 },
});
