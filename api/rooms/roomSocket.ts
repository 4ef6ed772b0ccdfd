import { io, type Socket } from 'socket.io-client';
import type { Credentials } from '@/protocol/auth';
import { PING_INTERVAL_MS } from '@/protocol/limits';
import type { SentPose } from '@/protocol/pose';
import type { Answer, RequestBody, RequestName, ServerEvents } from '@/protocol/rooms';
import type { ServerClient } from '../serverClient';
import { RoomError, roomErrorFrom } from './roomError';

const CONNECT_TIMEOUT_MS = 8_000;
/** Long enough for a large script to cross a slow link. */
const ACK_TIMEOUT_MS = 15_000;
const SILENCE_LIMIT_MS = 3 * PING_INTERVAL_MS;
const SILENCE_TICK_MS = 250;

export type SendRequest = <Name extends RequestName>(
  name: Name,
  body: RequestBody<Name>,
) => Promise<Answer<Name>>;

/** One connection. It never reconnects, so nothing that it queued can be replayed later. */
export interface RoomSocket {
  memberId: string;
  /** Throws `RoomError`. */
  request: SendRequest;
  sendPose: (pose: SentPose) => void;
  listen: (listeners: ServerEvents) => void;
  /** Calls back once, when the connection has closed or fallen silent. */
  onDrop: (listener: () => void) => void;
  /** No listener is called after this. */
  close: () => void;
}

function closeWhenSilent(socket: Socket): void {
  let silentMs = 0;
  // Ticks are counted, not clock time: an app that was busy or asleep has not been listening.
  const ticking = setInterval(() => {
    silentMs += SILENCE_TICK_MS;
    if (silentMs >= SILENCE_LIMIT_MS) socket.disconnect();
  }, SILENCE_TICK_MS);
  socket.io.engine.on('packet', () => (silentMs = 0));
  socket.io.once('close', () => clearInterval(ticking));
}

function asRoomSocket(socket: Socket, memberId: string): RoomSocket {
  return {
    memberId,

    async request(name, body) {
      const ack = await socket
        .timeout(ACK_TIMEOUT_MS)
        .emitWithAck(name, body)
        .catch(() => null);
      if (!ack || 'error' in ack) throw roomErrorFrom(ack);
      return ack;
    },

    sendPose: (pose) => socket.emit('pose', pose),

    listen(listeners) {
      for (const [event, listener] of Object.entries(listeners)) socket.on(event, listener);
    },

    onDrop(listener) {
      if (socket.disconnected) return listener();
      socket.once('disconnect', listener);
      closeWhenSilent(socket);
    },

    close: () => socket.off().disconnect(),
  };
}

function connectAs(
  url: string,
  { token, memberId }: Credentials,
  signal?: AbortSignal,
): Promise<RoomSocket> {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    timeout: CONNECT_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(asRoomSocket(socket, memberId)));
    socket.once('disconnect', () => reject(new RoomError('unreachable')));
    const giveUp = (error?: Error): void => {
      if (socket.connected) return;
      reject(roomErrorFrom({ error: error?.message }));
      socket.disconnect();
      // Socket.IO leaves a WebSocket that is still opening as it is.
      socket.io.engine.transport.close();
    };
    socket.once('connect_error', giveUp);
    signal?.addEventListener('abort', () => giveUp());
  });
}

/** Connects, signing in when first needed and once more if the token is refused. */
export async function openRoomSocket(
  server: ServerClient,
  signal?: AbortSignal,
): Promise<RoomSocket> {
  const credentials = await server.getCredentials();
  try {
    return await connectAs(server.url, credentials, signal);
  } catch (error) {
    if (!(error instanceof RoomError) || error.code !== 'unauthorized') throw error;
    return connectAs(server.url, await server.getCredentials(credentials.token), signal);
  }
}
