import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitCloth } from '@/domain/stage/layout';
import { colors, radii } from '@/styles/theme';
import type { Size } from '@/types/geometry';

const WOOD_WIDTH = 7;
const GILT_WIDTH = 1;
const FRAME_ACROSS = 2 * (WOOD_WIDTH + 2 * GILT_WIDTH);

interface ProsceniumProps {
  room: Size;
  children: (cloth: Size) => ReactNode;
}

/** The wooden frame, round the largest cloth that there is room for. */
export function Proscenium({ room, children }: ProsceniumProps): ReactElement {
  const cloth = useMemo(
    () => fitCloth({ width: room.width - FRAME_ACROSS, height: room.height - FRAME_ACROSS }),
    [room],
  );
  return (
    <View style={[styles.gilt, styles.wood]}>
      <View style={styles.gilt}>
        <View style={cloth}>{children(cloth)}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wood: { padding: WOOD_WIDTH, borderRadius: radii.sm, backgroundColor: colors.curtainFold },
  gilt: { borderWidth: GILT_WIDTH, borderColor: colors.accentInk },
});
