import { signInAnonymously } from '@/api/auth';
import type { Credentials } from '@/protocol/auth';
import { assetPath } from '@/protocol/rooms';
import { io, type Socket } from 'socket.io-client';

/** Speaks the protocol with none of the app's care, as any other client might. */
export interface BareClient extends Credentials {
  socket: Socket;
  putAsset: (code: string, id: string, body: BodyInit) => Promise<Response>;
  getAsset: (code: string, id: string) => Promise<Response>;
}

export function connectSocket(
  url: string,
  token: unknown,
  extraHeaders?: Record<string, string>,
): Promise<Socket> {
  const socket = io(url, {
    auth: { token },
    extraHeaders,
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

export async function connectBareClient(url: string, known?: Credentials): Promise<BareClient> {
  const { token, memberId } = known ?? (await signInAnonymously(url));
  const headers = { Authorization: `Bearer ${token}` };
  return {
    token,
    memberId,
    socket: await connectSocket(url, token),
    putAsset: (code, id, body) =>
      fetch(url + assetPath(code, id), { method: 'PUT', headers, body }),
    getAsset: (code, id) => fetch(url + assetPath(code, id), { headers }),
  };
}
