import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/common/PillButton';
import { MOTIFS, PUNCH_SHAPES } from '@/domain/puppet/motifs';
import type { Editor } from '@/hooks/workshop/useEditor';
import { space, TOUCH_SIZE } from '@/styles/theme';
import type { ToolId } from '@/types/editor';
import { DyeRow } from './DyeRow';
import { StampRow } from './StampRow';
import { ToolPill } from './ToolPill';

const PUNCHES = [MOTIFS[0], ...PUNCH_SHAPES, ...MOTIFS.slice(1)];
const FREE_CARVING_TOOLS: ToolId[] = ['knife', 'punch', 'lattice', 'mend'];

/** The rows of the tool panel, for the step that the editor is at. */
export function StepTools({ editor }: { editor: Editor }): ReactElement {
  const { step, kit, shortcut, changeKit, isBacklit: isOnNight } = editor;

  const renderTool = (tool: ToolId): ReactElement => (
    <ToolPill
      key={tool}
      tool={tool}
      isSelected={tool === kit.tool}
      isOnNight={isOnNight}
      onPress={() => changeKit({ tool })}
    />
  );
  const shortcutButton = shortcut && (
    <PillButton
      label={shortcut.label}
      kind={isOnNight ? 'night' : 'soft'}
      icon="auto-fix"
      isBusy={editor.isBusy}
      isDisabled={shortcut.kinds.length === 0}
      onPress={editor.takeShortcut}
      style={styles.shortcut}
    />
  );

  function renderCarvingOptions(): ReactElement | null {
    if (kit.tool === 'punch') {
      return (
        <StampRow
          stamps={PUNCHES}
          chosen={kit.stamp}
          isOnNight={isOnNight}
          onChoose={(stamp) => changeKit({ stamp })}
        />
      );
    }
    if (kit.tool === 'lattice') {
      return (
        <StampRow
          stamps={MOTIFS}
          chosen={kit.lattice}
          isOnNight={isOnNight}
          onChoose={(lattice) => changeKit({ lattice })}
        />
      );
    }
    return shortcutButton;
  }

  if (step === 'pattern') return <View style={styles.row}>{shortcutButton}</View>;
  if (step === 'carving') {
    return (
      <>
        <View style={styles.row}>{renderCarvingOptions()}</View>
        <View style={styles.row}>
          {shortcut && renderTool('trace')}
          {FREE_CARVING_TOOLS.map(renderTool)}
        </View>
      </>
    );
  }
  return (
    <>
      <DyeRow chosen={kit.dye} isOnNight={isOnNight} onChoose={(dye) => changeKit({ dye })} />
      <View style={styles.row}>
        {renderTool('fill')}
        {renderTool('brush')}
        {shortcutButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, minHeight: TOUCH_SIZE },
  shortcut: { flex: 3, paddingHorizontal: space.sm },
});
