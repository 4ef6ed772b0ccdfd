import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices, useStores } from '@/context/AppContext';
import { whyNotPerformable } from '@/domain/script/casting';
import * as edits from '@/domain/script/edit';
import { TEXT_LIMITS } from '@/domain/text';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useSelfSavingForm, type SelfSavingForm } from '@/hooks/common/useSelfSavingForm';
import type { PuppetSummary } from '@/types/puppet';
import type { Role, Script } from '@/types/script';
import { useScript } from './useScript';

const LIMITS = { title: TEXT_LIMITS.scriptTitle, premise: TEXT_LIMITS.premise };

/** A role as the picker gives it. A new one has no id yet. */
export type RoleDraft = Pick<Role, 'name' | 'puppetId'> & { id?: string };

interface ScriptEditor extends SelfSavingForm {
  script: Script;
  puppets: PuppetSummary[];
  /** Why the script cannot be performed yet. */
  hindrance: string | null;
  saveRole: (draft: RoleDraft) => void;
  removeRole: (roleId: string) => void;
  addScene: () => void;
  openScene: (sceneId: string) => void;
  moveScene: (from: number, to: number) => void;
  removeScene: (sceneId: string) => void;
  openWorkshop: () => void;
  perform: () => void;
}

export function useScriptEditor(scriptId: string): ScriptEditor {
  const navigation = useAppNavigation();
  const { createId } = useServices();
  const stores = useStores();
  const script = useScript(scriptId);
  const puppets = useStore(stores.puppets, (state) => state.puppets);
  const { find, edit, remove } = stores.scripts.getState();
  const form = useSelfSavingForm(LIMITS, script, (texts) =>
    edit(scriptId, (current) => ({ ...current, ...texts })),
  );

  // Create followed by Back leaves no empty card behind.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const left = find(scriptId);
        if (left && edits.isBlank(left)) remove(scriptId);
      }),
    [navigation, find, remove, scriptId],
  );

  const openScene = (sceneId: string): void => navigation.navigate('Scene', { scriptId, sceneId });

  return {
    ...form,
    script,
    puppets,
    hindrance: whyNotPerformable(script, puppets),
    saveRole: ({ id = createId(), name, puppetId }) =>
      edit(scriptId, (current) => edits.putRole(current, { id, scriptId, name, puppetId })),
    removeRole: (roleId) => edit(scriptId, (current) => edits.removeRole(current, roleId)),

    addScene() {
      const sceneId = createId();
      edit(scriptId, (current) => edits.addScene(current, sceneId));
      openScene(sceneId);
    },
    openScene,
    moveScene: (from, to) => edit(scriptId, (current) => edits.moveScene(current, from, to)),
    removeScene: (sceneId) => edit(scriptId, (current) => edits.removeScene(current, sceneId)),

    openWorkshop: () => navigation.popTo('Tabs', { screen: 'Workshop' }),
    perform: () => navigation.navigate('SoloSetup', { scriptId }),
  };
}
