import type { Role, Scene, Script } from '@/types/script';

export function blankScript(id: string, now: string): Script {
  return { id, title: '', premise: '', createdAt: now, updatedAt: now, roles: [], scenes: [] };
}

export function isBlank({ title, premise, roles, scenes }: Script): boolean {
  return title === '' && premise === '' && roles.length === 0 && scenes.length === 0;
}

/** Adds the role, or replaces the one that has its id. */
export function putRole(script: Script, role: Role): Script {
  const roles = script.roles.map((old) => (old.id === role.id ? role : old));
  return { ...script, roles: roles.includes(role) ? roles : [...roles, role] };
}

export function removeRole(script: Script, roleId: string): Script {
  return { ...script, roles: script.roles.filter(({ id }) => id !== roleId) };
}

function withScenes(script: Script, scenes: Scene[]): Script {
  return {
    ...script,
    scenes: scenes.map((scene, order) => (scene.order === order ? scene : { ...scene, order })),
  };
}

export function addScene(script: Script, sceneId: string): Script {
  const scene: Scene = {
    id: sceneId,
    scriptId: script.id,
    order: script.scenes.length,
    narration: '',
    prompt: '',
    // A play usually keeps to one style.
    style: script.scenes.at(-1)?.style ?? 'ink',
    backdropPaths: [],
    selectedBackdrop: null,
    genState: 'idle',
    branches: [],
  };
  return withScenes(script, [...script.scenes, scene]);
}

export function changeScene(
  script: Script,
  sceneId: string,
  change: (scene: Scene) => Scene,
): Script {
  return withScenes(
    script,
    script.scenes.map((scene) => (scene.id === sceneId ? change(scene) : scene)),
  );
}

/** Branches name scenes by id, so they follow a scene wherever it goes. */
export function moveScene(script: Script, from: number, to: number): Script {
  const scenes = [...script.scenes];
  scenes.splice(to, 0, ...scenes.splice(from, 1));
  return withScenes(script, scenes);
}

export function removeScene(script: Script, sceneId: string): Script {
  const scenes = script.scenes
    .filter(({ id }) => id !== sceneId)
    .map((scene) => ({
      ...scene,
      branches: scene.branches.filter(({ targetSceneId }) => targetSceneId !== sceneId),
    }));
  return withScenes(script, scenes);
}
