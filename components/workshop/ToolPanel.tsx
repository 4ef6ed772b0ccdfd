import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { PART_NAMES } from '@/domain/puppet/skeleton';
import type { Editor } from '@/hooks/workshop/useEditor';
import { colors, effects, radii, space, TOUCH_SIZE } from '@/styles/theme';
import { StepTools } from './StepTools';
import { meaningOf, TOOL_WORDS } from './toolWords';

// The canvas needs the room, so these words grow less than other text does.
const MAX_HINT_SCALE = 1.4;

/** The tools, under two lines of help. Its height never changes but by folding, so the canvas stays put. */
export function ToolPanel({ editor }: { editor: Editor }): ReactElement {
  const { kit, refusal, history, isBacklit } = editor;
  const { fontScale } = useWindowDimensions();
  const [isFolded, setIsFolded] = useState(false);
  const tones = isBacklit
    ? ({ name: 'onNight', hint: 'onNightQuiet', refusal: 'accent' } as const)
    : ({ name: 'ink', hint: 'quiet', refusal: 'danger' } as const);
  const words = {
    numberOfLines: 2,
    adjustsFontSizeToFit: true,
    maxFontSizeMultiplier: MAX_HINT_SCALE,
  };
  const meaning = meaningOf(kit);

  return (
    <SafeAreaView edges={['bottom']} style={[styles.panel, isBacklit && styles.night]}>
      <View
        style={[
          styles.help,
          { height: TOUCH_SIZE * Math.min(Math.max(fontScale, 1), MAX_HINT_SCALE) },
        ]}
      >
        <View aria-live="polite" style={styles.words}>
          {refusal ? (
            <AppText {...words} role="alert" variant="label" tone={tones.refusal}>
              {refusal}
            </AppText>
          ) : (
            <AppText {...words} variant="detail" tone={tones.hint}>
              <AppText variant="label" tone={tones.name} maxFontSizeMultiplier={MAX_HINT_SCALE}>
                {PART_NAMES[history.present.part.kind]}.{' '}
              </AppText>
              {TOOL_WORDS[kit.tool].how} {meaning}
            </AppText>
          )}
        </View>
        <Tappable
          label={isFolded ? 'Show the tools' : 'Hide the tools'}
          onPress={() => setIsFolded(!isFolded)}
          style={styles.fold}
        >
          <Icon name={isFolded ? 'chevron-up' : 'chevron-down'} tone={tones.name} />
        </Tappable>
      </View>
      {!isFolded && <StepTools editor={editor} />}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.panel,
    ...effects.floating,
  },
  night: { backgroundColor: colors.night },
  help: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  words: { flex: 1, paddingLeft: space.xs },
  fold: { alignItems: 'center', justifyContent: 'center' },
});
