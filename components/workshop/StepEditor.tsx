import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { AppText } from '@/components/common/AppText';
import { Measured } from '@/components/common/Measured';
import { isDrawn } from '@/domain/puppet/stages';
import { useEditor } from '@/hooks/workshop/useEditor';
import { space } from '@/styles/theme';
import type { Size } from '@/types/geometry';
import type { MakingStep, Puppet } from '@/types/puppet';
import { AssembledOutlines } from './AssembledOutlines';
import { LitFigure } from './LitFigure';
import { PartPicker } from './PartPicker';
import { StepHeader } from './StepHeader';
import { ToolPanel } from './ToolPanel';
import { Workbench } from './Workbench';
import { Workroom } from './Workroom';

const FIGURE_HINTS: Record<MakingStep, string> = {
  pattern: 'Pick a part above to draw it your own way. With all seven, go on with Next.',
  carving: 'Pick a part above to carve some more, or go on with Next.',
  colouring: 'Pick a part above to colour some more, or Finish.',
};

interface StepEditorProps {
  puppet: Puppet;
  step: MakingStep;
  onNext: () => void;
  onStepBack: (step: MakingStep) => void;
}

/** Pattern, carving and colouring: one workbench, with other tools at each step. */
export function StepEditor({ puppet, step, onNext, onStepBack }: StepEditorProps): ReactElement {
  const editor = useEditor(puppet, step);
  const { parts, isFigureShown } = editor;
  const isDimmed = isFigureShown ? step !== 'pattern' : editor.isBacklit;

  function renderCanvas(size: Size): ReactElement {
    if (!isFigureShown) return <Workbench editor={editor} size={size} />;
    return step === 'pattern' ? (
      <AssembledOutlines parts={parts} size={size} />
    ) : (
      <LitFigure parts={parts} size={size} />
    );
  }

  return (
    <Workroom isDimmed={isDimmed}>
      <StepHeader
        step={step}
        onNext={onNext}
        onStepBack={onStepBack}
        isNextDisabled={editor.isBusy || !parts.every(isDrawn)}
        isOnNight={isDimmed}
      />
      <PartPicker
        step={step}
        parts={parts}
        chosen={isFigureShown ? null : editor.history.present.part.kind}
        isOnNight={isDimmed}
        onChoose={editor.choosePart}
      />
      <Measured style={styles.canvas}>{renderCanvas}</Measured>
      {isFigureShown ? (
        <SafeAreaView edges={['bottom']} style={styles.hint}>
          <AppText variant="detail" tone={isDimmed ? 'onNightQuiet' : 'quiet'} isCentred>
            {FIGURE_HINTS[step]}
          </AppText>
        </SafeAreaView>
      ) : (
        <ToolPanel editor={editor} />
      )}
    </Workroom>
  );
}

const styles = StyleSheet.create({
  canvas: { margin: space.sm },
  hint: { paddingHorizontal: space.xxl, paddingTop: space.xs, paddingBottom: space.lg },
});
