import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStores } from '@/context/AppContext';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useIsAppInFront } from '@/hooks/common/useIsInFront';
import { useScreenAwake } from '@/hooks/common/useScreenAwake';
import { useRoom, type RoomView } from './useRoom';

interface Lobby extends RoomView {
  isAskingToLeave: boolean;
  stay: () => void;
  leave: () => void;
}

/** The lobby stays open under the show, so a stay in a room lasts as long as this hook does. */
export function useLobby(): Lobby {
  const navigation = useAppNavigation();
  const view = useRoom();
  const { visit, room, me, ending } = view;
  const { leave } = useStores().room.getState();
  const isAppInFront = useIsAppInFront();
  const [leaving, setLeaving] = useState<'no' | 'asking' | 'yes'>('no');
  const isPerforming = room.state === 'performing';
  // Someone who comes in late gets to choose a role first.
  const [isLate] = useState(isPerforming && !me?.roleId);

  useScreenAwake();
  useEffect(() => leave, [leave]);
  useEffect(() => visit.setForeground(isAppInFront), [visit, isAppInFront]);
  usePreventRemove(useIsFocused() && !ending && leaving !== 'yes', () => setLeaving('asking'));

  useEffect(() => {
    if (leaving === 'yes') navigation.popTo('Tabs');
  }, [leaving, navigation]);

  useEffect(() => {
    if (isPerforming && !isLate) navigation.navigate('RoomShow');
  }, [isPerforming, isLate, navigation]);

  return {
    ...view,
    isAskingToLeave: leaving === 'asking',
    stay: () => setLeaving('no'),
    leave: () => setLeaving('yes'),
  };
}
