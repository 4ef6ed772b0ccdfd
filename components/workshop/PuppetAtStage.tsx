import { useCallback, type ReactElement } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenFrame } from '@/components/common/ScreenFrame';
import { Waiting } from '@/components/common/Waiting';
import { useStores } from '@/context/AppContext';
import { useLoaded } from '@/hooks/common/useLoaded';
import type { MakingStep, PuppetSummary } from '@/types/puppet';
import { FinishedPuppet } from './FinishedPuppet';
import { StepEditor } from './StepEditor';

interface PuppetAtStageProps {
  summary: PuppetSummary;
  onNext: (step: MakingStep) => void;
  onStepBack: (step: MakingStep) => void;
}

/** Reads a puppet's parts, once, and shows what its stage calls for. */
export function PuppetAtStage({ summary, onNext, onStepBack }: PuppetAtStageProps): ReactElement {
  const { id, name, stage } = summary;
  const { readPuppet } = useStores().puppets.getState();
  const { value: puppet, failure } = useLoaded(useCallback(() => readPuppet(id), [readPuppet, id]));

  if (!puppet) {
    return (
      <ScreenFrame title={name}>
        {failure ? (
          <EmptyState
            art="alert-circle-outline"
            title="This puppet cannot be opened"
            message={failure}
          />
        ) : (
          <Waiting message="Laying out the hide" />
        )}
      </ScreenFrame>
    );
  }
  if (stage === 'complete')
    return <FinishedPuppet puppet={{ ...puppet, name }} onStepBack={onStepBack} />;
  return (
    <StepEditor puppet={puppet} step={stage} onNext={() => onNext(stage)} onStepBack={onStepBack} />
  );
}
