import type { Scene, SceneStyle, Script } from '@/types/script';
import { selectedBackdropPath } from './display';
import { MAX_BACKDROPS } from './schema';

const PROMPT_SUFFIX = 'shadow puppet stage backdrop, no people';

export const STYLES: Record<SceneStyle, { name: string; words: string }> = {
  ink: { name: 'Ink', words: 'Chinese ink wash painting, soft mist, rice paper' },
  'lantern-lit': { name: 'Lantern-lit', words: 'lantern-lit evening, warm amber glow' },
  'folk-paper': { name: 'Folk paper', words: 'Chinese folk paper cutting, flat bold colours' },
};

/** All that leaves the phone when a backdrop is asked for. */
export function buildPrompt(premise: string, { prompt, style }: Scene): string {
  return [premise.trim(), prompt.trim(), STYLES[style].words, PROMPT_SUFFIX]
    .filter(Boolean)
    .join(', ');
}

export function backdropPathsOf(script: Script): string[] {
  return script.scenes.flatMap(({ backdropPaths }) => backdropPaths);
}

export function isFullOfBackdrops(scene: Scene): boolean {
  return scene.backdropPaths.length >= MAX_BACKDROPS;
}

/** Keeps and selects a new backdrop. It takes the place at `replacedIndex` only if none is free. */
export function keepBackdrop(scene: Scene, path: string, replacedIndex: number): Scene {
  const index = isFullOfBackdrops(scene) ? replacedIndex : scene.backdropPaths.length;
  const backdropPaths = [...scene.backdropPaths];
  backdropPaths[index] = path;
  return { ...scene, backdropPaths, selectedBackdrop: index, genState: 'done' };
}

/** The selection stays on its picture, or moves to the first when that is the one dropped. */
export function dropBackdrop(scene: Scene, path: string): Scene {
  const selectedPath = selectedBackdropPath(scene);
  const backdropPaths = scene.backdropPaths.filter((kept) => kept !== path);
  const index = Math.max(
    backdropPaths.findIndex((kept) => kept === selectedPath),
    0,
  );
  return { ...scene, backdropPaths, selectedBackdrop: backdropPaths.length > 0 ? index : null };
}

/** A request does not outlive the app, so a scene found pending at launch has failed. */
export function failPendingScenes(script: Script): Script {
  const scenes = script.scenes.map((scene): Scene =>
    scene.genState === 'pending' ? { ...scene, genState: 'failed' } : scene,
  );
  return { ...script, scenes };
}
