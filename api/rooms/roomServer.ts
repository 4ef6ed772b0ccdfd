import { isAxiosError, type AxiosRequestConfig } from 'axios';
import { assetPath } from '@/protocol/rooms';
import type { ServerClient } from '../serverClient';
import { roomErrorFrom } from './roomError';
import { openRoomSocket, type RoomSocket } from './roomSocket';

const ASSET_TIMEOUT_MS = 90_000;

/** The server as a room needs it. Art goes by HTTP, as it would starve the socket's heartbeat. */
export interface RoomServer {
  /** The signal ends a try that has not connected yet. */
  connect: (signal?: AbortSignal) => Promise<RoomSocket>;
  putAsset: (code: string, id: string, bytes: Uint8Array, signal: AbortSignal) => Promise<void>;
  getAsset: (code: string, id: string, signal: AbortSignal) => Promise<Uint8Array>;
}

export function createRoomServer(server: ServerClient): RoomServer {
  async function transfer(config: AxiosRequestConfig): Promise<ArrayBuffer> {
    try {
      return (await server.request<ArrayBuffer>({ ...config, timeout: ASSET_TIMEOUT_MS })).data;
    } catch (error) {
      throw isAxiosError(error) ? roomErrorFrom(error.response?.data) : error;
    }
  }

  return {
    connect: (signal) => openRoomSocket(server, signal),

    async putAsset(code, id, bytes, signal) {
      await transfer({
        method: 'PUT',
        url: assetPath(code, id),
        headers: { 'Content-Type': 'application/octet-stream' },
        // A copy, because axios sends the whole buffer behind a view.
        data: new Uint8Array(bytes).buffer,
        signal,
      });
    },

    async getAsset(code, id, signal) {
      const url = assetPath(code, id);
      return new Uint8Array(await transfer({ url, responseType: 'arraybuffer', signal }));
    },
  };
}
