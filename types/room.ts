import type { PartArt } from './puppet';

export interface RoomPuppet {
  parts: PartArt[];
  portraitUri: string;
}

/** A room's art as it stands on this phone. It is only ever in memory. */
export interface RoomArt {
  puppets: Map<string, RoomPuppet>;
  /** By scene id. */
  backdrops: Map<string, Uint8Array>;
  /** How many puppets and backdrops the show needs. */
  total: number;
  /** Why one of them is missing, in words for the user. */
  failure: string | null;
}

/** Gives the bytes to share for one of this phone's own puppets or backdrops. */
export type ArtSource = () => Promise<Uint8Array>;
