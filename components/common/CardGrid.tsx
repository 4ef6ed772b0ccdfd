import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/styles/theme';
import { MAIN_ACTION_CLEARANCE } from './TabFrame';

interface CardGridProps<Item> {
  items: readonly Item[];
  renderCard: (item: Item) => ReactElement;
  header?: ReactElement;
  whenEmpty?: ReactElement;
}

/** Two columns of cards. */
export function CardGrid<Item extends { id: string }>({
  items,
  renderCard,
  header,
  whenEmpty,
}: CardGridProps<Item>): ReactElement {
  return (
    <FlatList
      data={items}
      numColumns={2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
      initialNumToRender={4}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={whenEmpty}
      contentContainerStyle={styles.grid}
    />
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    paddingHorizontal: space.lg - HALF_GAP,
    paddingBottom: MAIN_ACTION_CLEARANCE,
  },
  header: { paddingHorizontal: HALF_GAP, paddingBottom: HALF_GAP },
  cell: { width: '50%', padding: HALF_GAP },
});
