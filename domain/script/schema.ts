import { z } from 'zod';
import { limitedText, TEXT_LIMITS } from '@/domain/text';
import { GENERATION_STATES, SCENE_STYLES, type Script } from '@/types/script';

export const MAX_ROLES = 12;
export const MAX_SCENES = 200;
export const MAX_BRANCHES = 3;
export const MAX_BACKDROPS = 4;

export const roleSchema = z.object({
  id: z.uuid(),
  scriptId: z.uuid(),
  name: limitedText(TEXT_LIMITS.roleName),
  puppetId: z.uuid(),
});

export const branchSchema = z.object({
  label: limitedText(TEXT_LIMITS.branchLabel),
  targetSceneId: z.uuid(),
});

export const sceneSchema = z.object({
  id: z.uuid(),
  scriptId: z.uuid(),
  order: z.int().nonnegative(),
  narration: limitedText(TEXT_LIMITS.narration),
  prompt: limitedText(TEXT_LIMITS.scenePrompt),
  style: z.enum(SCENE_STYLES),
  backdropPaths: z.array(z.string()).max(MAX_BACKDROPS),
  selectedBackdrop: z.int().nonnegative().lt(MAX_BACKDROPS).nullable(),
  genState: z.enum(GENERATION_STATES),
  branches: z.array(branchSchema).max(MAX_BRANCHES),
});

export const scriptSchema = z.object({
  id: z.uuid(),
  title: limitedText(TEXT_LIMITS.scriptTitle),
  premise: limitedText(TEXT_LIMITS.premise),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  roles: z.array(roleSchema).max(MAX_ROLES),
  scenes: z.array(sceneSchema).max(MAX_SCENES),
}) satisfies z.ZodType<Script>;
