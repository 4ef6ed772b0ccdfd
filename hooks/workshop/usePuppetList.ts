import { useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { plainFigure } from '@/domain/puppet/plainFigure';
import { titleOf } from '@/domain/script/display';
import { countOf } from '@/domain/text';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useAttempt, type Attempt } from '@/hooks/common/useAttempt';
import type { RecordFault } from '@/repositories/records';
import type { PuppetSummary } from '@/types/puppet';

const COPY_FAILED = 'The copy could not be made. Free some space, then try again.';

export interface PuppetQuestion {
  kind: 'menu' | 'rename' | 'delete';
  puppet: PuppetSummary;
}

export interface PuppetList {
  puppets: PuppetSummary[];
  faults: RecordFault[];
  copying: Attempt;
  question: PuppetQuestion | { kind: 'create' } | null;
  ask: (question: PuppetList['question']) => void;
  chooseTemplate: () => void;
  drawFromNothing: () => void;
  open: (puppetId: string) => void;
  duplicate: (puppetId: string) => void;
  /** What deleting the puppet would cost. */
  warningFor: (puppetId: string) => string;
  remove: (puppetId: string) => void;
}

export function usePuppetList(): PuppetList {
  const navigation = useAppNavigation();
  const stores = useStores();
  const { puppets, faults, create, duplicate, remove } = useStore(stores.puppets);
  const [question, ask] = useState<PuppetList['question']>(null);
  const copying = useAttempt();
  const open = (puppetId: string): void => navigation.navigate('Puppet', { puppetId });

  function warningFor(puppetId: string): string {
    const { scripts } = stores.scripts.getState();
    const [first, ...others] = scripts.filter(({ roles }) =>
      roles.some((role) => role.puppetId === puppetId),
    );
    if (!first) return 'Its carving and colours will be gone for good.';
    const more = others.length > 0 ? ` and ${countOf(others.length, 'other script')}` : '';
    return `It is used in “${titleOf(first)}”${more}. Each role that it plays will be marked “needs puppet”.`;
  }

  return {
    puppets,
    faults,
    copying,
    question,
    ask,
    open,
    warningFor,
    chooseTemplate: () => navigation.navigate('Templates'),
    drawFromNothing() {
      const parts = plainFigure().map((part) => ({ ...part, outlinePath: '' }));
      open(create({ name: 'My puppet', templateId: null, parts }));
    },
    duplicate: (puppetId) => copying.run(() => duplicate(puppetId), COPY_FAILED),
    remove(puppetId) {
      ask(null);
      remove(puppetId);
    },
  };
}
