import type { ReactElement } from 'react';
import { AppText } from '@/components/common/AppText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FailureBanner } from '@/components/common/FailureBanner';
import { Overlay } from '@/components/common/Overlay';
import { ProgressBar } from '@/components/common/ProgressBar';
import { PuppetAtStage } from '@/components/workshop/PuppetAtStage';
import { STAGE_NAMES } from '@/domain/puppet/stages';
import { usePuppetScreen } from '@/hooks/workshop/usePuppetScreen';
import type { ScreenProps } from '@/types/navigation';

export function PuppetScreen({ route }: ScreenProps<'Puppet'>): ReactElement | null {
  const { summary, finishProgress, askedStep, ...screen } = usePuppetScreen(route.params.puppetId);
  if (!summary) return null;

  return (
    <>
      <PuppetAtStage
        key={summary.stage}
        summary={summary}
        onNext={screen.next}
        onStepBack={screen.askToStepBack}
      />
      <FailureBanner failure={screen.failure} onClose={screen.forgetFailure} />
      {finishProgress !== null && (
        <Overlay kind="dialog" title="Finishing">
          <AppText tone="quiet">Pressing the hide and joining the parts.</AppText>
          <ProgressBar label="Finishing" share={finishProgress} />
        </Overlay>
      )}
      {askedStep && (
        <ConfirmDialog
          title={`Go back to ${STAGE_NAMES[askedStep]}?`}
          message={`All your later work is kept. The puppet needs Finish ${summary.stage === 'complete' ? 'again ' : ''}before it can go on stage.`}
          confirmLabel="Go back"
          onConfirm={() => screen.stepBack(askedStep)}
          onCancel={() => screen.askToStepBack(null)}
        />
      )}
    </>
  );
}
