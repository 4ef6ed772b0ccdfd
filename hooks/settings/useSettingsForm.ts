import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { TEXT_LIMITS } from '@/domain/text';
import { useSelfSavingForm, type SelfSavingForm } from '@/hooks/common/useSelfSavingForm';
import type { SettingsState } from '@/stores/settingsStore';

const LIMITS = { nickname: TEXT_LIMITS.nickname };

export function useSettingsForm(): SettingsState & SelfSavingForm {
  const state = useStore(useStores().settings);
  const form = useSelfSavingForm(LIMITS, state.settings, ({ nickname }) =>
    state.change({ nickname: nickname.trim() }),
  );
  return { ...state, ...form };
}
