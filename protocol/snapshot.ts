import { z } from 'zod';
import {
  branchSchema,
  MAX_BRANCHES,
  MAX_ROLES,
  MAX_SCENES,
  roleSchema,
  sceneSchema,
  scriptSchema,
} from '@/domain/script/schema';

/** Lamphide's ids are UUIDs. Another client's need only be safe in an address or a file name. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,63}$/);

const snapshotRoleSchema = roleSchema.extend({
  id: idSchema,
  scriptId: idSchema.optional(),
  puppetId: idSchema.nullish(),
});

const snapshotSceneSchema = sceneSchema.partial().extend({
  id: idSchema,
  scriptId: idSchema.optional(),
  order: sceneSchema.shape.order,
  narration: sceneSchema.shape.narration.default(''),
  branches: z
    .array(branchSchema.extend({ targetSceneId: idSchema }))
    .max(MAX_BRANCHES)
    .default([]),
});

function hasDistinctIds(items: { id: string }[]): boolean {
  return new Set(items.map(({ id }) => id)).size === items.length;
}

function everyBranchLeadsToAScene(scenes: z.infer<typeof snapshotSceneSchema>[]): boolean {
  const ids = new Set(scenes.map(({ id }) => id));
  return scenes.every(({ branches }) =>
    branches.every(({ targetSceneId }) => ids.has(targetSceneId)),
  );
}

/** A Script with its roles and scenes. What a show does not need may be left out. */
export const scriptSnapshotSchema = z.object({
  id: idSchema.optional(),
  title: scriptSchema.shape.title,
  premise: scriptSchema.shape.premise.optional(),
  createdAt: z.iso.datetime({ offset: true, local: true }).optional(),
  updatedAt: z.iso.datetime({ offset: true, local: true }).optional(),
  roles: z.array(snapshotRoleSchema).min(1).max(MAX_ROLES).refine(hasDistinctIds),
  scenes: z
    .array(snapshotSceneSchema)
    .min(1)
    .max(MAX_SCENES)
    .refine(hasDistinctIds)
    .refine(everyBranchLeadsToAScene),
});

export type ScriptSnapshot = z.infer<typeof scriptSnapshotSchema>;

export function scenesInOrder({ scenes }: ScriptSnapshot): ScriptSnapshot['scenes'] {
  return [...scenes].sort((a, b) => a.order - b.order);
}

/** The ids that the host's art goes under: each role's puppet, and each scene. */
export function artIdsOf({ roles, scenes }: ScriptSnapshot): string[] {
  return [...roles.flatMap(({ puppetId }) => puppetId ?? []), ...scenes.map(({ id }) => id)];
}
