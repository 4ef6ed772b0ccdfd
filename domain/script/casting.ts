import type { PuppetSummary } from '@/types/puppet';
import type { Role, Script } from '@/types/script';

export type Casting =
  { status: 'ready' | 'unfinished'; puppet: PuppetSummary } | { status: 'missing'; puppet: null };

export const CASTING_PROBLEMS = {
  missing: 'Needs puppet',
  unfinished: 'Puppet needs finishing again',
} as const;

/** Whether a role's puppet can go on stage. It may have been deleted or stepped back since. */
export function castingOf(role: Role, puppets: PuppetSummary[]): Casting {
  const puppet = puppets.find(({ id }) => id === role.puppetId);
  if (!puppet) return { status: 'missing', puppet: null };
  return { status: puppet.stage === 'complete' ? 'ready' : 'unfinished', puppet };
}

export function playableRoles(script: Script, puppets: PuppetSummary[]): Role[] {
  return script.roles.filter((role) => castingOf(role, puppets).status === 'ready');
}

/** Why a script cannot be performed yet, or null when it can. */
export function whyNotPerformable(script: Script, puppets: PuppetSummary[]): string | null {
  const needs = [];
  if (playableRoles(script, puppets).length === 0) needs.push('a role with a finished puppet');
  if (script.scenes.length === 0) needs.push('a scene');
  return needs.length > 0 ? `Needs ${needs.join(' and ')}` : null;
}
