import { useState } from 'react';
import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import type { RecordFault } from '@/repositories/records';
import type { Take } from '@/types/take';

interface StageTab {
  takes: Take[];
  faults: RecordFault[];
  isChoosingShow: boolean;
  setIsChoosingShow: (isChoosing: boolean) => void;
  performSolo: () => void;
  performInRoom: () => void;
  openTake: (take: Take) => void;
}

export function useStageTab(): StageTab {
  const navigation = useAppNavigation();
  const { takes, faults } = useStore(useStores().takes);
  const [isChoosingShow, setIsChoosingShow] = useState(false);
  return {
    takes,
    faults,
    isChoosingShow,
    setIsChoosingShow,
    performSolo: () => navigation.navigate('SoloSetup'),
    performInRoom: () => navigation.navigate('RoomEntry'),
    openTake: ({ id }) => navigation.navigate('Take', { takeId: id }),
  };
}
