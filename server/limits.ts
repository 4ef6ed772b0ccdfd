import { BACKDROP_TIMEOUT_MS } from '@/protocol/backdrops';
import { MEGABYTE } from '@/protocol/limits';

/** The limits of one server. Those that phones also know are in `protocol/limits.ts`. */
export const DEFAULT_LIMITS = {
  rooms: 500,
  artBytes: 1024 * MEGABYTE,
  // A school or a mobile carrier puts many phones behind one address.
  signInsAnHour: 1_000,
  failedJoinsInTenMinutes: 200,
  /** Lower than the address's, so that one phone cannot lock its neighbours out. */
  failedJoinsAMember: 30,
  backdropsAToken: 40,
  backdropsInAll: 2_000,
  backdropsWaiting: 4,
  /** Leaves a phone time to sign in beforehand, and still hear why nothing came. */
  backdropDeadlineMs: BACKDROP_TIMEOUT_MS - 5_000,
};

export type ServerLimits = typeof DEFAULT_LIMITS;
