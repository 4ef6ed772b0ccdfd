import { useStore } from 'zustand';
import { useStores } from '@/context/AppContext';
import { useAttempt, type Attempt } from '@/hooks/common/useAttempt';
import type { RoomMember } from '@/protocol/rooms';
import type { Visit, VisitState } from '@/stores/room/visit';

export interface RoomView extends VisitState {
  visit: Visit;
  me: RoomMember | undefined;
  isHost: boolean;
  /** For whatever this screen asks of the server. */
  attempt: Attempt;
}

/** The room that this phone is in. */
export function useRoom(): RoomView {
  const visit = useStore(useStores().room, (state) => state.visit);
  if (!visit) throw new Error('This phone is in no room.');
  const state = useStore(visit.state);
  return {
    ...state,
    visit,
    me: state.room.members.find(({ memberId }) => memberId === visit.memberId),
    isHost: state.room.hostId === visit.memberId,
    attempt: useAttempt(),
  };
}
