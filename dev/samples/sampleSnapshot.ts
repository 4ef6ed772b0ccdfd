import { randomUUID } from 'node:crypto';
import { MAX_MEMBERS } from '@/protocol/limits';
import type { Script } from '@/types/script';
import { sampleScript } from './sampleScript';

/** A branching script with a role for everyone in a full room. Its puppets exist only as ids. */
export function sampleSnapshot(): Script {
  const roles = Array.from({ length: MAX_MEMBERS }, (_, index) => [
    `Role ${index + 1}`,
    randomUUID(),
  ]);
  return sampleScript({ roles: Object.fromEntries(roles) });
}
