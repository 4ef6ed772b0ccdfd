import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { Banner } from './Banner';

export function SaveFailureBanner(): ReactElement | null {
  const { saves } = useStores();
  const hasFailed = useStore(saves, (state) => state.hasFailed);
  if (!hasFailed) return null;
  return (
    <Banner
      isLasting
      message="Not saved yet. Your work is still here. Keep Lamphide open and free some space."
      action={{ label: 'Retry', onPress: saves.getState().flush }}
    />
  );
}
