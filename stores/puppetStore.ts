import { createStore, type StoreApi } from 'zustand/vanilla';
import { newestFirst } from '@/domain/lists';
import { unusedName } from '@/domain/puppet/names';
import { puppetNameSchema } from '@/domain/puppet/schema';
import { comesBefore, isDrawn, nextStep } from '@/domain/puppet/stages';
import { sweepLeftovers } from '@/repositories/puppetLeftovers';
import { partImagePath, readPictures, writePictures } from '@/repositories/puppetPictureRepository';
import { listSummaries, writePart, writeSummary } from '@/repositories/puppetRepository';
import type { RecordFault } from '@/repositories/records';
import type {
  MakingStep,
  PartArt,
  Puppet,
  PuppetPart,
  PuppetPictures,
  PuppetSummary,
} from '@/types/puppet';
import type { Services } from '@/types/services';
import { createPuppetSaver } from './puppetSaver';
import type { SaveStore } from './saveStore';

interface NewPuppet {
  name: string;
  templateId: string | null;
  parts: PartArt[];
}

export interface PuppetState {
  /** Newest first. */
  puppets: PuppetSummary[];
  /** One for each puppet whose summary could not be read. */
  faults: RecordFault[];
  /** Sees unsaved work too. Rejects, in words for the user, when the puppet cannot be read. */
  readPuppet: (id: string) => Promise<Puppet>;
  /** Returns the new puppet's id. */
  create: (puppet: NewPuppet) => string;
  savePart: (part: PuppetPart) => void;
  rename: (id: string, name: string) => void;
  /** Goes on from a step to the one after it, if the puppet is at that step and ready. */
  stepOnFrom: (id: string, step: MakingStep) => Promise<void>;
  stepBackTo: (id: string, step: MakingStep) => void;
  /** Makes a coloured puppet complete. When it rejects, the puppet is as it was. */
  finish: (id: string, draw: (parts: PartArt[]) => Promise<PuppetPictures>) => Promise<void>;
  /** Brings an unfinished puppet's picture up to date. One with nothing drawn is dropped. */
  putAway: (id: string, draw: (parts: PartArt[]) => Uint8Array) => Promise<void>;
  /** When it rejects, there is no copy. */
  duplicate: (id: string) => Promise<void>;
  remove: (id: string) => void;
}

export type PuppetStore = StoreApi<PuppetState>;

const now = (): string => new Date().toISOString();

export async function openPuppetStore(services: Services, saves: SaveStore): Promise<PuppetStore> {
  const { records, files, createId } = services;
  const stored = await listSummaries(records);
  // Leftovers only take up room, so a sweep that fails can wait for the next launch.
  await sweepLeftovers(services, stored.values).catch(() => {});

  return createStore<PuppetState>((set, get) => {
    const find = (id: string): PuppetSummary | undefined =>
      get().puppets.find((puppet) => puppet.id === id);
    const saver = createPuppetSaver(services, saves, find);
    const changedSincePictured = new Set<string>();

    function summaryOf(id: string): PuppetSummary {
      const summary = find(id);
      if (!summary) throw new Error('This puppet is no longer in the Workshop.');
      return summary;
    }

    function show(id: string, changes: Partial<PuppetSummary>): void {
      set({ puppets: get().puppets.map((old) => (old.id === id ? { ...old, ...changes } : old)) });
    }

    function showThenSave(id: string, changes: Partial<PuppetSummary>): void {
      show(id, { ...changes, updatedAt: now() });
      saver.saveSummary(id);
    }

    async function saveThenShow(id: string, changes: Partial<PuppetSummary>): Promise<void> {
      const dated = { ...changes, updatedAt: now() };
      await writeSummary(records, { ...summaryOf(id), ...dated });
      show(id, dated);
    }

    function newSummary(id: string, name: string, templateId: string | null): PuppetSummary {
      const takenNames = get().puppets.map((puppet) => puppet.name);
      const createdAt = now();
      return {
        id,
        name: unusedName(puppetNameSchema.parse(name), takenNames),
        templateId,
        stage: 'pattern',
        thumbnailPath: null,
        createdAt,
        updatedAt: createdAt,
      };
    }

    return {
      puppets: stored.values.sort(newestFirst),
      faults: stored.faults.map(({ fault }) => fault),

      async readPuppet(id) {
        const summary = summaryOf(id);
        const parts = await saver.readParts(id);
        return {
          ...summary,
          parts: parts.map((part) => ({ ...part, imagePath: partImagePath(summary, part.kind) })),
        };
      },

      create({ name, templateId, parts }) {
        const puppetId = createId();
        set({ puppets: [newSummary(puppetId, name, templateId), ...get().puppets] });
        for (const part of parts) saver.savePart({ ...part, id: createId(), puppetId });
        saver.saveSummary(puppetId);
        return puppetId;
      },

      savePart(part) {
        changedSincePictured.add(part.puppetId);
        if (find(part.puppetId)) saver.savePart(part);
      },

      rename(id, name) {
        if (find(id)) showThenSave(id, { name: puppetNameSchema.parse(name) });
      },

      async stepOnFrom(id, step) {
        const stage = nextStep(step, await saver.readParts(id));
        if (stage && summaryOf(id).stage === step) showThenSave(id, { stage });
      },

      stepBackTo(id, step) {
        const { stage } = summaryOf(id);
        if (comesBefore(step, stage)) showThenSave(id, { stage: step });
        if (stage === 'complete') saver.saveSummaryBeforeParts(id);
      },

      finish: (id, draw) =>
        saver.attempt(id, async () => {
          if (summaryOf(id).stage !== 'colouring') throw new Error('Finish comes after colouring.');
          const pictures = await draw(await saver.readParts(id));
          const thumbnailPath = await writePictures(files, id, createId(), pictures);
          await saveThenShow(id, { stage: 'complete', thumbnailPath });
        }),

      putAway: (id, draw) =>
        saver.attempt(id, async () => {
          const { stage, thumbnailPath: earlier } = summaryOf(id);
          const hasChanged = changedSincePictured.delete(id);
          if (stage === 'complete' || (earlier && !hasChanged)) return;
          const parts = await saver.readParts(id);
          if (!parts.some(isDrawn)) return get().remove(id);
          const thumbnailPath = await writePictures(files, id, createId(), {
            thumbnail: draw(parts),
          });
          await saveThenShow(id, { thumbnailPath });
        }),

      duplicate(id) {
        const copyId = createId();
        return saver.attempt(copyId, async () => {
          const original = summaryOf(id);
          for (const part of await saver.readParts(id)) {
            await writePart(records, { ...part, id: createId(), puppetId: copyId });
          }
          const pictures = await readPictures(files, original);
          const copy: PuppetSummary = {
            ...newSummary(copyId, original.name, original.templateId),
            stage: original.stage,
            thumbnailPath: await writePictures(files, copyId, createId(), pictures),
          };
          await writeSummary(records, copy);
          set({ puppets: [copy, ...get().puppets] });
        });
      },

      remove(id) {
        set({ puppets: get().puppets.filter((puppet) => puppet.id !== id) });
        saver.remove(id);
      },
    };
  });
}
