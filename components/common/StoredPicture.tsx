import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/context/AppContext';
import { STAGE_ASPECT } from '@/domain/stage/layout';
import { colors, radii } from '@/styles/theme';
import { Icon, type IconName } from './Icon';

interface StoredPictureProps {
  /** A path in the file store. */
  path: string | null;
  /** Shown while there is no picture. */
  icon: IconName;
  /** The small square at the left of a row. */
  isTile?: boolean;
  /** As wide as its parent, in the stage's shape. */
  isStage?: boolean;
}

/** By default it fills its parent. */
export function StoredPicture({ path, icon, isTile, isStage }: StoredPictureProps): ReactElement {
  const { files } = useServices();
  const wide = isStage ? styles.stage : styles.fill;
  return (
    <View style={[styles.ground, isTile ? styles.tile : wide]}>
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
  stage: { width: '100%', aspectRatio: STAGE_ASPECT, borderRadius: radii.sm },
  tile: { width: 56, height: 56, borderRadius: radii.sm },
});
