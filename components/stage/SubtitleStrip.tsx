import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, MAX_FONT_SCALE } from '@/components/common/AppText';
import { Tappable } from '@/components/common/Tappable';
import type { SubtitleRoom } from '@/domain/stage/subtitles';
import type { Subtitles } from '@/hooks/stage/useSubtitles';
import { space, typeScale } from '@/styles/theme';
import { STAGE_BUTTON_WIDTH } from './StageButton';

const LINES = 2;
/** A wing, and the page number or the like gap that keeps the text centred. */
const SIDE_WIDTH = STAGE_BUTTON_WIDTH + space.sm + space.xxl;

export function useSubtitleRoom(): SubtitleRoom & { height: number } {
  const { width, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const growth = Math.min(fontScale, MAX_FONT_SCALE);
  const textWidth = width - insets.left - insets.right - 2 * SIDE_WIDTH;
  return {
    widthEm: textWidth / (typeScale.body.fontSize * growth),
    lines: LINES,
    height: LINES * typeScale.body.lineHeight * growth,
  };
}

/** A scene's narration, a page at a time. A tap turns the page. */
export function SubtitleStrip({ text, page, pageCount, turn }: Subtitles): ReactElement {
  const strip = [styles.strip, { height: useSubtitleRoom().height }];
  const words = (
    <AppText aria-live="polite" tone="onNight" isCentred numberOfLines={LINES} adjustsFontSizeToFit>
      {text}
    </AppText>
  );
  if (pageCount === 1) return <View style={strip}>{words}</View>;

  return (
    <Tappable label={`${text} Page ${page + 1} of ${pageCount}`} onPress={turn} style={strip}>
      {words}
      <AppText
        variant="caption"
        tone="onNightQuiet"
        maxFontSizeMultiplier={1}
        style={styles.pageNumber}
      >
        {page + 1}/{pageCount}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', marginTop: space.xs, paddingHorizontal: space.xxl },
  pageNumber: { position: 'absolute', right: 0 },
});
