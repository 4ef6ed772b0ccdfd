import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { stampMotif } from '@/domain/puppet/motifs';
import { ORIGIN } from '@/domain/puppet/motifs/lines';
import { encodePath } from '@/domain/puppet/path';
import { space } from '@/styles/theme';
import type { StampId } from '@/types/template';
import { ShapeOption } from './ShapeOption';

const DRAWN_SIZE = 400;

interface StampRowProps<Id> {
  stamps: { id: Id; name: string }[];
  chosen: Id;
  isOnNight: boolean;
  onChoose: (id: Id) => void;
}

export function StampRow<Id extends StampId>({
  stamps,
  chosen,
  isOnNight,
  onChoose,
}: StampRowProps<Id>): ReactElement {
  const paths = useMemo(
    () => stamps.map(({ id }) => encodePath(stampMotif(id, ORIGIN, DRAWN_SIZE))),
    [stamps],
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {stamps.map(({ id, name }, index) => (
        <ShapeOption
          key={id}
          label={name}
          path={paths[index]}
          isSelected={id === chosen}
          isOnNight={isOnNight}
          onPress={() => onChoose(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // It runs to the screen's edges, where a shape cut short shows that there are more.
  scroller: { marginHorizontal: -space.md },
  row: { gap: space.sm, paddingHorizontal: space.md },
});
