import { countOf } from '@/domain/text';
import type { PuppetSummary } from '@/types/puppet';
import type { Scene, Script } from '@/types/script';
import { castingOf } from './casting';

export function titleOf(script: Pick<Script, 'title'>): string {
  return script.title.trim() || 'Untitled play';
}

export function selectedBackdropPath(scene: Scene): string | null {
  return scene.selectedBackdrop === null ? null : scene.backdropPaths[scene.selectedBackdrop];
}

export function nameOfScene({ order }: Scene): string {
  return `Scene ${order + 1}`;
}

export function sizeOf({ roles, scenes }: Script): string {
  return `${countOf(roles.length, 'role')} · ${countOf(scenes.length, 'scene')}`;
}

/** The picture that stands for a script: its first backdrop, or else its first puppet. */
export function coverPathOf(script: Script, puppets: PuppetSummary[]): string | null {
  const backdrops = script.scenes.map(selectedBackdropPath);
  const thumbnails = script.roles.map((role) => castingOf(role, puppets).puppet?.thumbnailPath);
  return [...backdrops, ...thumbnails].find(Boolean) ?? null;
}

/** A scene's opening words, for a row or a card. */
export function openingOf({ narration }: Scene): string {
  return narration.trim() || 'No narration yet';
}
