import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { drawPuppetPictures, portraitPng } from '@/drawing/puppetPictures';
import { nextFrame } from '@/hooks/common/nextFrame';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useAttempt } from '@/hooks/common/useAttempt';
import type { MakingStep, PuppetSummary } from '@/types/puppet';

const FINISH_FAILED =
  'The pictures could not be saved. Your work is safe. Free some space, then try again.';

interface PuppetScreenState {
  summary: PuppetSummary | undefined;
  /** From 0 to 1 while Finish runs. */
  finishProgress: number | null;
  failure: string | null;
  /** The earlier step that the maker is being warned about. */
  askedStep: MakingStep | null;
  next: (step: MakingStep) => void;
  askToStepBack: (step: MakingStep | null) => void;
  stepBack: (step: MakingStep) => void;
  forgetFailure: () => void;
}

export function usePuppetScreen(puppetId: string): PuppetScreenState {
  const navigation = useAppNavigation();
  const { puppets } = useStores();
  const { stepOnFrom, stepBackTo, finish, putAway } = puppets.getState();
  const attempt = useAttempt();
  const [finishProgress, setFinishProgress] = useState<number | null>(null);
  const [askedStep, askToStepBack] = useState<MakingStep | null>(null);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async () => {
        await nextFrame();
        // If this fails, the list keeps its older picture of the unfinished work.
        await putAway(puppetId, (parts) => portraitPng(parts, 'draft')).catch(() => {});
      }),
    [navigation, puppetId, putAway],
  );

  function showProgress(share: number): Promise<void> {
    setFinishProgress(share);
    return nextFrame();
  }

  async function next(step: MakingStep): Promise<void> {
    if (step !== 'colouring') return attempt.run(() => stepOnFrom(puppetId, step));
    setFinishProgress(0);
    await attempt.run(
      () => finish(puppetId, (parts) => drawPuppetPictures(parts, showProgress)),
      FINISH_FAILED,
    );
    setFinishProgress(null);
  }

  return {
    summary: useStore(puppets, (state) => state.puppets.find(({ id }) => id === puppetId)),
    finishProgress,
    failure: attempt.failure,
    askedStep,
    next,
    askToStepBack,
    stepBack(step) {
      askToStepBack(null);
      stepBackTo(puppetId, step);
    },
    forgetFailure: attempt.forget,
  };
}
