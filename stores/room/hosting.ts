import { playableRoles } from '@/domain/script/casting';
import { selectedBackdropPath } from '@/domain/script/display';
import { shrinkBackdrop } from '@/drawing/backdrop';
import { packPuppet } from '@/protocol/puppetAsset';
import type { ScriptSnapshot } from '@/protocol/snapshot';
import type { ArtSource } from '@/types/room';
import type { Script } from '@/types/script';
import type { FileStore } from '@/types/services';
import type { PuppetStore } from '../puppetStore';

export function puppetSource(puppets: PuppetStore, puppetId: string): ArtSource {
  return async () => packPuppet((await puppets.getState().readPuppet(puppetId)).parts);
}

/** All that a host shares of a script. Its premise, prompts and file paths stay on the phone. */
export function prepareToHost(
  script: Script,
  puppets: PuppetStore,
  files: FileStore,
): { snapshot: ScriptSnapshot; art: Map<string, ArtSource> } {
  const art = new Map<string, ArtSource>();
  const roles = playableRoles(script, puppets.getState().puppets);
  for (const { puppetId } of roles) art.set(puppetId, puppetSource(puppets, puppetId));
  for (const scene of script.scenes) {
    const path = selectedBackdropPath(scene);
    if (path) art.set(scene.id, async () => shrinkBackdrop(await files.read(path)));
  }

  const scenes = script.scenes.map(
    ({ id, scriptId, order, narration, selectedBackdrop, branches }) => ({
      id,
      scriptId,
      order,
      narration,
      selectedBackdrop,
      branches,
    }),
  );
  return { snapshot: { id: script.id, title: script.title, roles, scenes }, art };
}
