export const MEGABYTE = 1024 * 1024;

export const MIN_MEMBERS = 2;
export const MAX_MEMBERS = 6;
export const POSES_A_SECOND = 15;

/** As JSON in UTF-8. The longest script that the editor allows, all in Chinese, is about 1 MB. */
export const MAX_SNAPSHOT_BYTES = 2 * MEGABYTE;
export const MAX_ASSET_BYTES = 12 * MEGABYTE;
export const MAX_ROOM_ASSET_BYTES = 40 * MEGABYTE;
export const MAX_ROOM_ASSETS = 300;

/** The server pings this often, so either side can tell a still link from a dead one. */
export const PING_INTERVAL_MS = 1_000;
/** A member who is silent for this long shows as disconnected. */
export const MEMBER_SILENCE_MS = 10_000;
/** A show ends when its host is silent for this long, so that the guests know within 10 s. */
export const SHOW_HOST_SILENCE_MS = 8_500;
/** A lobby waits longer: phones stop their sockets while the host sends the code in another app. */
export const LOBBY_HOST_SILENCE_MS = 3 * 60_000;
export const ROOM_LIFETIME_MS = 6 * 60 * 60_000;
