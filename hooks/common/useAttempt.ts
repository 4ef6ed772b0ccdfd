import { useState } from 'react';

export interface Attempt {
  isBusy: boolean;
  /** Why the last try failed. */
  failure: string | null;
  /** Without `whenItFails`, the error's own message is shown. */
  run: (work: () => Promise<unknown>, whenItFails?: string) => Promise<void>;
  forget: () => void;
}

/** Runs what the user asked for, and keeps how it went. */
export function useAttempt(): Attempt {
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function run(work: () => Promise<unknown>, whenItFails?: string): Promise<void> {
    setIsBusy(true);
    setFailure(null);
    await work().catch((error: Error) => setFailure(whenItFails ?? error.message));
    setIsBusy(false);
  }

  return { isBusy, failure, run, forget: () => setFailure(null) };
}
