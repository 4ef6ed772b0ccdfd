import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useServices } from '@/context/AppContext';
import { colors, radii } from '@/styles/theme';
import { Icon, type IconName } from './Icon';

interface StoredPictureProps {
  /** A path in the file store. */
  path: string | null;
  /** Shown while there is no picture. */
  icon: IconName;
  /** The small square at the left of a row. Otherwise it fills its parent. */
  isTile?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function StoredPicture({ path, icon, isTile, style }: StoredPictureProps): ReactElement {
  const { files } = useServices();
  return (
    <View style={[styles.ground, isTile ? styles.tile : styles.fill, style]}>
      {path ? (
        // No disk cache: a copy there would outlive the file.
        <Image
          source={files.uriOf(path)}
          cachePolicy="memory"
          contentPosition="top"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={icon} tone="accentInk" size={isTile ? 24 : 40} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.accentSoft,
  },
  fill: { flex: 1 },
  tile: { width: 56, height: 56, borderRadius: radii.sm },
});
