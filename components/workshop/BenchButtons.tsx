import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/common/RoundButton';
import { hasWorkAt } from '@/domain/editor/copying';
import { TOOLS } from '@/domain/editor/tools';
import { TWIN_KINDS } from '@/domain/puppet/skeleton';
import type { Editor } from '@/hooks/workshop/useEditor';
import { space } from '@/styles/theme';
import { SizePicker } from './SizePicker';

interface BenchButtonsProps {
  editor: Editor;
  isFitted: boolean;
  onFit: () => void;
}

/** The buttons that float down both sides of the workbench. */
export function BenchButtons({ editor, isFitted, onFit }: BenchButtonsProps): ReactElement {
  const { step, kit, history, isBacklit } = editor;
  const { part } = history.present;
  const light = { isOnNight: isBacklit };

  return (
    <>
      <View style={[styles.side, styles.left]}>
        <RoundButton
          {...light}
          icon="undo"
          label="Undo"
          isDisabled={history.past.length === 0}
          onPress={editor.undo}
        />
        <RoundButton
          {...light}
          icon="redo"
          label="Redo"
          isDisabled={history.future.length === 0}
          onPress={editor.redo}
        />
        <View style={styles.foot}>
          {TOOLS[kit.tool].hasSizes && (
            <SizePicker
              {...light}
              chosen={kit.size}
              onChoose={(size) => editor.changeKit({ size })}
            />
          )}
        </View>
      </View>
      <View style={[styles.side, styles.right]}>
        {step !== 'pattern' && (
          <RoundButton
            {...light}
            icon="lightbulb-on-outline"
            label="Backlight"
            role="switch"
            isSelected={isBacklit}
            onPress={editor.toggleBacklight}
          />
        )}
        <RoundButton
          {...light}
          icon="human-greeting-variant"
          label="Whole figure"
          onPress={editor.showFigure}
        />
        <View style={styles.foot}>
          {TWIN_KINDS[part.kind] && (
            <RoundButton
              {...light}
              icon="content-copy"
              label="Copy to the other arm"
              isDisabled={!hasWorkAt(step, part)}
              onPress={editor.copyToTwin}
            />
          )}
          <RoundButton
            {...light}
            icon="fit-to-screen-outline"
            label="Fit"
            isDisabled={isFitted}
            onPress={onFit}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  side: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  left: { left: space.sm },
  right: { right: space.sm },
  foot: { marginTop: 'auto', gap: space.sm },
});
