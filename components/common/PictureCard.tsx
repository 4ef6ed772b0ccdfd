import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, effects, radii, space } from '@/styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

// Any larger, and a word no longer fits half the width of a small phone.
const MAX_WORD_SCALE = 1.5;

interface PictureCardProps {
  name: string;
  detail: string;
  /** Something that needs the user's care, under the detail. */
  warning?: string | null;
  /** Fills the top of the card. */
  picture: ReactNode;
  pictureAspect?: number;
  onPress: () => void;
  /** Adds a button in the corner for the card's other actions. */
  onMore?: () => void;
}

export function PictureCard({
  name,
  detail,
  warning,
  picture,
  pictureAspect = 1,
  onPress,
  onMore,
}: PictureCardProps): ReactElement {
  return (
    <View style={styles.shadow}>
      <Tappable
        label={[name, detail, warning].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.card}
      >
        <View style={[styles.picture, { aspectRatio: pictureAspect }]}>{picture}</View>
        <View style={[styles.words, onMore && styles.besideMore]}>
          <AppText maxFontSizeMultiplier={MAX_WORD_SCALE} variant="strong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText maxFontSizeMultiplier={MAX_WORD_SCALE} variant="detail" tone="quiet">
            {detail}
          </AppText>
          {!!warning && (
            <AppText maxFontSizeMultiplier={MAX_WORD_SCALE} variant="caption" tone="accentInk">
              {warning}
            </AppText>
          )}
        </View>
      </Tappable>
      {onMore && (
        <Tappable label={`More for ${name}`} onPress={onMore} style={styles.more}>
          <Icon name="dots-vertical" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shadow: { flexGrow: 1, borderRadius: radii.md, backgroundColor: colors.paper, ...effects.card },
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  picture: { width: '100%', overflow: 'hidden', backgroundColor: colors.accentSoft },
  words: { gap: 2, padding: space.md },
  besideMore: { paddingRight: space.xxl },
  more: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xs,
  },
});
