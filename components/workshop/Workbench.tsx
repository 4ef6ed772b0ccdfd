import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { PictureCanvas } from '@/components/common/PictureCanvas';
import { TOOLS } from '@/domain/editor/tools';
import { PART_NAMES } from '@/domain/puppet/skeleton';
import { recordPicture } from '@/drawing/recordPicture';
import { paintFrame } from '@/drawing/workbench/paintFrame';
import { useCanvasTouches } from '@/hooks/workshop/useCanvasTouches';
import type { Editor } from '@/hooks/workshop/useEditor';
import { useBacklight, useTiles } from '@/hooks/workshop/useWorkbenchImages';
import { useZoom } from '@/hooks/workshop/useZoom';
import { radii } from '@/styles/theme';
import type { Size } from '@/types/geometry';
import { BenchButtons } from './BenchButtons';

interface WorkbenchProps {
  editor: Editor;
  size: Size;
}

/** One part under the maker's fingers: one works the tool, and two pan and zoom. */
export function Workbench({ editor, size }: WorkbenchProps): ReactElement {
  const { look, kit } = editor;
  const zoom = useZoom(look.markings.box, size);
  const tiles = useTiles(look, zoom.tileBoxes);
  const backlight = useBacklight(size, editor.isBacklit);
  const { gesture, touches, lifted } = useCanvasTouches(
    zoom.framing,
    zoom.viewport,
    editor.applyStroke,
    zoom.settle,
  );
  const tip = useMemo(() => TOOLS[kit.tool].tip(kit), [kit]);

  const picture = useDerivedValue(() => {
    const { viewport, line } = touches.get();
    const lines = [...lifted.get().map(({ points }) => points), line];
    const frame = { size, viewport, tiles: tiles.get(), lines, tip, backlight: backlight.get() };
    return recordPicture((canvas) => paintFrame(canvas, frame));
  });

  return (
    <View style={[size, styles.bench]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={`${PART_NAMES[editor.history.present.part.kind]} on the workbench`}
          style={size}
        >
          <PictureCanvas picture={picture} />
        </View>
      </GestureDetector>
      <BenchButtons editor={editor} isFitted={zoom.isFitted} onFit={zoom.fit} />
    </View>
  );
}

const styles = StyleSheet.create({
  bench: { overflow: 'hidden', borderRadius: radii.lg },
});
