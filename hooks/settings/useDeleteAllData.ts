import { useState } from 'react';
import { useApp } from '@/context/AppContext';
import { eraseEverything } from '@/repositories/eraseEverything';

interface DeleteAllData {
  step: 'idle' | 'asking' | 'deleting' | 'failed';
  ask: () => void;
  cancel: () => void;
  confirm: () => Promise<void>;
  /** Reads again whatever a failed attempt has left. */
  restart: () => void;
}

export function useDeleteAllData(): DeleteAllData {
  const { services, stores, restart } = useApp();
  const [step, setStep] = useState<DeleteAllData['step']>('idle');

  async function confirm(): Promise<void> {
    setStep('deleting');
    try {
      // Work still under way would write its result back afterwards.
      await stores.backdrops.getState().cancelAll();
      await stores.saves.getState().discard();
      await eraseEverything(services);
      restart();
    } catch {
      setStep('failed');
    }
  }

  return { step, ask: () => setStep('asking'), cancel: () => setStep('idle'), confirm, restart };
}
