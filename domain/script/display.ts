import type { Scene, Script } from '@/types/script';

export function titleOf(script: Pick<Script, 'title'>): string {
  return script.title.trim() || 'Untitled play';
}

export function selectedBackdropPath(scene: Scene): string | null {
  return scene.selectedBackdrop === null ? null : scene.backdropPaths[scene.selectedBackdrop];
}
