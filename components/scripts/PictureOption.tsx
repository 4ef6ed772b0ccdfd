import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { StoredPicture } from '@/components/common/StoredPicture';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import { colors, radii, space } from '@/styles/theme';

interface PictureOptionProps extends Omit<TappableProps, 'children' | 'role'> {
  path: string | null;
  aspectRatio: number;
  isLabelShown?: boolean;
}

/** A stored picture that can be chosen from among others. */
export function PictureOption({
  path,
  aspectRatio,
  isLabelShown,
  ...control
}: PictureOptionProps): ReactElement {
  return (
    <Tappable {...control} role="radio">
      <View style={[styles.frame, { aspectRatio }, control.isSelected && styles.selected]}>
        <StoredPicture path={path} icon="image-outline" />
        {control.isSelected && (
          <View style={styles.tick}>
            <Icon name="check-bold" size={16} />
          </View>
        )}
      </View>
      {isLabelShown && (
        <AppText variant="detail" isCentred numberOfLines={1}>
          {control.label}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.md, borderWidth: 3, borderColor: colors.line },
  selected: { borderColor: colors.accent },
  tick: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    padding: space.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
});
