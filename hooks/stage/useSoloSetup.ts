import { useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { playableRoles, whyNotPerformable } from '@/domain/script/casting';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import type { PuppetSummary } from '@/types/puppet';
import type { Script } from '@/types/script';

interface SoloSetup {
  /** Null until one that can be performed is picked. */
  script: Script | null;
  puppets: PuppetSummary[];
  roleId: string | null;
  pickScript: (script: Script) => void;
  pickRole: (roleId: string) => void;
  start: () => void;
}

/** Picking a script opens this screen again for its roles, so that Back returns to the scripts. */
export function useSoloSetup(scriptId: string | undefined): SoloSetup {
  const navigation = useAppNavigation();
  const stores = useStores();
  const puppets = useStore(stores.puppets, (state) => state.puppets);
  const named = useStore(stores.scripts, ({ scripts }) =>
    scripts.find(({ id }) => id === scriptId),
  );
  const [pickedRoleId, pickRole] = useState<string | null>(null);

  const script = named && !whyNotPerformable(named, puppets) ? named : null;
  const roleId = pickedRoleId ?? (script && playableRoles(script, puppets)[0].id);

  return {
    script,
    puppets,
    roleId,
    pickScript: ({ id }) => navigation.push('SoloSetup', { scriptId: id }),
    pickRole,
    start() {
      if (script && roleId) navigation.navigate('SoloShow', { scriptId: script.id, roleId });
    },
  };
}
