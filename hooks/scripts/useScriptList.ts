import { useState } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '@/context/AppContext';
import { blankScript } from '@/domain/script/edit';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import type { RecordFault } from '@/repositories/records';
import type { PuppetSummary } from '@/types/puppet';
import type { Script } from '@/types/script';

type Question = { kind: 'menu' | 'delete'; script: Script } | null;

interface ScriptList {
  scripts: Script[];
  puppets: PuppetSummary[];
  faults: RecordFault[];
  question: Question;
  ask: (question: Question) => void;
  create: () => void;
  open: (script: Script) => void;
  remove: (script: Script) => void;
}

export function useScriptList(): ScriptList {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const stores = useStores();
  const [question, ask] = useState<Question>(null);
  const open = ({ id }: Script): void => navigation.navigate('Script', { scriptId: id });

  return {
    scripts: useStore(stores.scripts, (state) => state.scripts),
    puppets: useStore(stores.puppets, (state) => state.puppets),
    faults: useStore(stores.scripts, (state) => state.faults),
    question,
    ask,
    open,

    create() {
      const script = blankScript(createId(), new Date().toISOString());
      stores.scripts.getState().add(script);
      open(script);
    },

    remove({ id }) {
      ask(null);
      stores.scripts.getState().remove(id);
    },
  };
}
