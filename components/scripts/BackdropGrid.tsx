import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/common/RoundButton';
import { STAGE_ASPECT } from '@/domain/stage/layout';
import { colors, space } from '@/styles/theme';
import { PictureOption } from './PictureOption';

interface BackdropGridProps {
  /** Each picture is read out as this and its number. */
  label: string;
  paths: string[];
  selectedIndex: number | null;
  onChoose: (index: number) => void;
  /** Offered on the selected picture. */
  onDelete?: (path: string) => void;
}

export function BackdropGrid({
  label,
  paths,
  selectedIndex,
  onChoose,
  onDelete,
}: BackdropGridProps): ReactElement {
  return (
    <View role="radiogroup" style={styles.grid}>
      {paths.map((path, index) => (
        <View key={path} style={styles.cell}>
          <PictureOption
            label={`${label} ${index + 1}`}
            path={path}
            aspectRatio={STAGE_ASPECT}
            isSelected={index === selectedIndex}
            onPress={() => onChoose(index)}
          />
          {onDelete && index === selectedIndex && (
            <RoundButton
              icon="trash-can-outline"
              label={`Delete backdrop ${index + 1}`}
              onPress={() => onDelete(path)}
              style={styles.delete}
            />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '50%', padding: space.xs },
  delete: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    backgroundColor: colors.panel,
  },
});
