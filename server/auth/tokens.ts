import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Pool } from 'pg';
import type { Credentials } from '@/protocol/auth';
import { query } from '../db/pool';

export const TOKEN_LIFETIME_MS = 30 * 24 * 60 * 60_000;

export interface Tokens {
  issue: () => Promise<Credentials>;
  findMemberId: (tokenHash: string) => Promise<string | undefined>;
  sweep: () => Promise<unknown>;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function createTokens(pool: Pool, now: () => number): Tokens {
  return {
    async issue() {
      const token = randomBytes(32).toString('base64url');
      const memberId = randomUUID();
      await query(pool, 'INSERT INTO tokens (hash, member_id, expires_at) VALUES ($1, $2, $3)', [
        hashToken(token),
        memberId,
        new Date(now() + TOKEN_LIFETIME_MS),
      ]);
      return { token, memberId };
    },
    async findMemberId(tokenHash) {
      const { rows } = await query<{ member_id: string }>(
        pool,
        'SELECT member_id FROM tokens WHERE hash = $1 AND expires_at > $2',
        [tokenHash, new Date(now())],
      );
      return rows.at(0)?.member_id;
    },
    sweep: () => query(pool, 'DELETE FROM tokens WHERE expires_at <= $1', [new Date(now())]),
  };
}
