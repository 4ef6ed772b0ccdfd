import type { FastifyRequest } from 'fastify';
import { Refused } from '../refusal';
import { hashToken, type Tokens } from './tokens';

export interface Identity {
  memberId: string;
  tokenHash: string;
}

/** Refuses as `unauthorized`, or as `unavailable` when it needs the database and that is away. */
export type Identify = (token: unknown) => Promise<Identity>;

/** A seated member is known from memory, so that a show needs no database. */
export function createIdentifier(
  tokens: Tokens,
  seatedMemberId: (tokenHash: string) => string | undefined,
): Identify {
  return async (token) => {
    if (typeof token !== 'string') throw new Refused('unauthorized');
    const tokenHash = hashToken(token);
    const memberId = seatedMemberId(tokenHash) ?? (await tokens.findMemberId(tokenHash));
    if (!memberId) throw new Refused('unauthorized');
    return { memberId, tokenHash };
  };
}

export function bearerTokenOf({ headers }: FastifyRequest): string | undefined {
  return headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
}
