import type { PoseMessage } from '@/protocol/pose';
import type { EndReason, RoomState } from '@/protocol/rooms';
import type { ScriptSnapshot } from '@/protocol/snapshot';
import type { Pose } from '@/types/pose';
import { createPoseSender } from './poseSender';
import { createRetrier } from './retrier';
import { RoomError } from './roomError';
import type { RoomServer } from './roomServer';
import type { RoomSocket, SendRequest } from './roomSocket';

/** `link_lost`: the room may still be live. `gone`: it ended while this phone was away. */
export type SeatEnding = EndReason | 'link_lost' | 'gone';

export interface SeatListeners {
  onState: (state: RoomState) => void;
  onPose: (pose: PoseMessage) => void;
  onLink: (isUp: boolean) => void;
  onEnd: (ending: SeatEnding) => void;
}

interface Admission {
  code: string;
  script: ScriptSnapshot;
}

/** Creates or joins a room. */
export type Enter = (request: SendRequest) => Promise<Admission>;

/** A place in a room, kept through drops of the connection. */
export interface Seat extends Admission {
  memberId: string;
  request: SendRequest;
  offerPose: (pose: Pose) => void;
  setForeground: (isInForeground: boolean) => void;
  /** No listener is called after this. */
  leave: () => void;
}

export async function takeSeat(
  server: RoomServer,
  enter: Enter,
  listeners: SeatListeners,
): Promise<Seat> {
  /** Null while there is no connection that the room knows. Nothing is sent or kept meanwhile. */
  let seated: RoomSocket | null = null;
  let isRejoining = false;
  let isOver = false;
  const poses = createPoseSender((pose) => seated?.sendPose(pose));
  const retrier = createRetrier(tryToRejoin, () => end('link_lost'));

  function stop(): RoomSocket | null {
    const last = seated;
    isOver = true;
    seated = null;
    retrier.stop();
    poses.stop();
    return last;
  }

  function end(ending: SeatEnding): void {
    if (isOver) return;
    stop()?.close();
    listeners.onEnd(ending);
  }

  function listenTo(socket: RoomSocket): void {
    socket.listen({
      'room:state': (state) => isOver || listeners.onState(state),
      'room:ended': ({ reason }) => end(reason),
      pose: (pose) => isOver || listeners.onPose(pose),
    });
  }

  function leaveBy(socket: RoomSocket | null): void {
    socket?.request('room:leave', {}).then(socket.close, socket.close);
  }

  function sitOn(socket: RoomSocket): void {
    if (isOver) return leaveBy(socket);
    seated = socket;
    retrier.stop();
    listeners.onLink(true);
  }

  function watch(socket: RoomSocket): void {
    socket.onDrop(() => {
      if (seated !== socket) return;
      seated = null;
      retrier.start();
      listeners.onLink(false);
    });
  }

  async function tryToRejoin(stopped: AbortSignal): Promise<void> {
    const socket = await server.connect(stopped).catch(() => null);
    // Tries overlap, and the server keeps only the newest connection to join.
    if (!socket || seated || isRejoining || isOver) return socket?.close();
    if (socket.memberId !== first.memberId) {
      socket.close();
      return end('gone');
    }
    isRejoining = true;
    listenTo(socket);
    watch(socket);
    try {
      await socket.request('room:join', { code: admission.code });
      sitOn(socket);
    } catch (error) {
      socket.close();
      const { code } = error as RoomError;
      if (code === 'removed') end('removed');
      if (code === 'bad_code') end('gone');
    } finally {
      isRejoining = false;
    }
  }

  const first = await server.connect();
  listenTo(first);
  const admission = await enter(first.request).catch((error) => {
    first.close();
    throw error;
  });
  sitOn(first);
  watch(first);

  return {
    ...admission,
    memberId: first.memberId,
    request: (name, body) =>
      seated?.request(name, body) ?? Promise.reject(new RoomError('unreachable')),
    offerPose: poses.offer,
    setForeground: retrier.setForeground,
    leave: () => leaveBy(stop()),
  };
}
