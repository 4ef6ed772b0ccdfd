import type { Pool } from 'pg';
import { query } from '../db/pool';
import type { ServerLimits } from '../limits';
import { Refused } from '../refusal';

const EVERYONE = 'all';

export interface Quota {
  /** Counts one backdrop, or refuses. Returns the way to give it back. */
  take: (memberId: string) => Promise<() => Promise<unknown>>;
  sweep: () => Promise<unknown>;
}

/** Counts backdrops by the UTC day, for each member and for everyone together. */
export function createQuota(pool: Pool, now: () => number, limits: ServerLimits): Quota {
  const today = (): string => new Date(now()).toISOString().slice(0, 10);

  async function countUp(day: string, owner: string, limit: number): Promise<boolean> {
    const { rowCount } = await query(
      pool,
      `INSERT INTO backdrop_counts AS counted (day, owner, count) VALUES ($1, $2, 1)
       ON CONFLICT (day, owner) DO UPDATE SET count = counted.count + 1 WHERE counted.count < $3`,
      [day, owner, limit],
    );
    return rowCount === 1;
  }

  function countDown(day: string, owners: string[]): Promise<unknown> {
    const text = 'UPDATE backdrop_counts SET count = count - 1 WHERE day = $1 AND owner = ANY($2)';
    return query(pool, text, [day, owners]);
  }

  return {
    async take(memberId) {
      const day = today();
      if (!(await countUp(day, memberId, limits.backdropsAToken))) throw new Refused('quota_used');
      if (!(await countUp(day, EVERYONE, limits.backdropsInAll))) {
        await countDown(day, [memberId]);
        throw new Refused('server_quota_used');
      }
      return () => countDown(day, [memberId, EVERYONE]);
    },
    sweep: () => query(pool, 'DELETE FROM backdrop_counts WHERE day < $1', [today()]),
  };
}
