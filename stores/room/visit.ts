import { createStore, type StoreApi } from 'zustand/vanilla';
import type { RoomServer } from '@/api/rooms/roomServer';
import { takeSeat, type Enter, type Seat, type SeatEnding } from '@/api/rooms/seat';
import type { RoomState } from '@/protocol/rooms';
import type { ArtSource, RoomArt } from '@/types/room';
import type { PoseReader } from '@/types/stage';
import { countLoaded, createArtExchange, NO_ART, type ArtExchange } from './artExchange';
import { createRemotePoses } from './remotePoses';

export interface VisitState {
  room: RoomState;
  art: RoomArt;
  isReconnecting: boolean;
  ending: SeatEnding | null;
}

/** One stay in one room. */
export interface Visit extends Seat {
  state: StoreApi<VisitState>;
  /** What this phone has agreed to share, by asset id. It is sent once the room needs it. */
  ownArt: Map<string, ArtSource>;
  readPose: PoseReader;
  retryArt: () => void;
}

/** Stands in until the room's first state, which comes just ahead of the ack. */
const EMPTY_ROOM: RoomState = {
  code: '',
  hostId: '',
  state: 'lobby',
  currentSceneId: '',
  isCurtainDown: false,
  members: [],
  roles: [],
  assetIds: [],
  assetVersions: {},
};

export async function startVisit(
  server: RoomServer,
  enter: Enter,
  ownArt: Visit['ownArt'],
): Promise<Visit> {
  const state = createStore<VisitState>(() => ({
    room: EMPTY_ROOM,
    art: NO_ART,
    isReconnecting: false,
    ending: null,
  }));
  const poses = createRemotePoses();
  let exchange: ArtExchange | null = null;

  const seat = await takeSeat(server, enter, {
    onPose: poses.add,
    onState(room) {
      state.setState({ room });
      poses.keepPlayers(room.members);
      exchange?.follow(room);
    },
    onLink(isUp) {
      state.setState({ isReconnecting: !isUp });
      if (isUp) exchange?.retry();
    },
    onEnd(ending) {
      exchange?.stop();
      state.setState({ ending, art: NO_ART, isReconnecting: false });
    },
  });

  function showArt(art: RoomArt): void {
    state.setState({ art });
    const ready = countLoaded(art) === art.total;
    const me = state.getState().room.members.find(({ memberId }) => memberId === seat.memberId);
    // If this is lost with the link, rejoining comes here again.
    if (me?.ready !== ready) seat.request('room:ready', { ready }).catch(() => {});
  }

  exchange = createArtExchange(server, seat.script, ownArt, showArt);
  exchange.follow(state.getState().room);

  return {
    ...seat,
    state,
    ownArt,
    readPose: poses.read,
    retryArt: exchange.retry,
    leave() {
      exchange.stop();
      seat.leave();
    },
  };
}
