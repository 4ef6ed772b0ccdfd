import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StoredPicture } from '@/components/common/StoredPicture';
import { Tappable } from '@/components/common/Tappable';
import { colors, radii } from '@/styles/theme';

interface FrameGridProps {
  paths: string[];
  selected: number;
  onSelect: (frame: number) => void;
}

/** Every frame of a take, small. */
export function FrameGrid({ paths, selected, onSelect }: FrameGridProps): ReactElement {
  return (
    <View style={styles.grid}>
      {paths.map((path, frame) => (
        <Tappable
          key={path}
          role="radio"
          label={`Frame ${frame + 1}`}
          isSelected={frame === selected}
          onPress={() => onSelect(frame)}
          style={[styles.cell, frame === selected && styles.selected]}
        >
          <StoredPicture path={path} icon="filmstrip" isStage />
        </Tappable>
      ))}
    </View>
  );
}

const RING_WIDTH = 3;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -RING_WIDTH },
  cell: { width: '33.33%', padding: RING_WIDTH, borderRadius: radii.md },
  selected: { backgroundColor: colors.accent },
});
