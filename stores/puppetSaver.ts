import { remember } from '@/domain/remember';
import { removeLeftovers } from '@/repositories/puppetLeftovers';
import {
  readPart,
  removeSummary,
  UnreadablePuppetError,
  writePart,
  writeSummary,
  type StoredPart,
} from '@/repositories/puppetRepository';
import { PART_KINDS, type PartKind, type PuppetSummary } from '@/types/puppet';
import type { Services } from '@/types/services';
import type { SaveStore } from './saveStore';

/**
 * Puts a puppet's writes on the save queue in a safe order. The summary is written last and
 * removed first, so a puppet that is listed after a force-quit is always whole.
 */
export interface PuppetSaver {
  /** The newest state of each part, saved yet or not. */
  readParts: (puppetId: string) => Promise<StoredPart[]>;
  savePart: (part: StoredPart) => void;
  saveSummary: (puppetId: string) => void;
  /** For a puppet that was complete: no change is stored while its pictures still count as final. */
  saveSummaryBeforeParts: (puppetId: string) => void;
  remove: (puppetId: string) => void;
  /** Runs a job of several writes once, in its turn, then removes what it left or replaced. */
  attempt: (puppetId: string, job: () => Promise<void>) => Promise<void>;
}

interface UnsavedWork {
  parts: Map<PartKind, StoredPart>;
  /** When the summary is to be written; null when it is saved. */
  summaryTurn: 'first' | 'last' | null;
}

export function createPuppetSaver(
  services: Services,
  saves: SaveStore,
  findSummary: (puppetId: string) => PuppetSummary | undefined,
): PuppetSaver {
  const { records, createId } = services;
  const { save } = saves.getState();
  const unsaved = new Map<string, UnsavedWork>();
  // The puppet in hand keeps its parts in memory, so that each step need not work out its hide again.
  let inHand = { puppetId: '', parts: new Map<PartKind, StoredPart>() };

  function unsavedWorkOf(puppetId: string): UnsavedWork {
    return remember(unsaved, puppetId, () => ({ parts: new Map(), summaryTurn: null }));
  }

  // Work that changes again while it is being written stays marked, for the write queued behind.
  async function writeUnsaved(puppetId: string): Promise<void> {
    const work = unsavedWorkOf(puppetId);
    const { summaryTurn } = work;
    const summary = findSummary(puppetId);
    if (!summary) return;

    if (summaryTurn === 'first') await writeSummary(records, summary);
    for (const [kind, part] of work.parts) {
      await writePart(records, part);
      if (work.parts.get(kind) === part) work.parts.delete(kind);
    }
    if (summaryTurn === 'last') await writeSummary(records, summary);
    if (findSummary(puppetId) === summary) work.summaryTurn = null;
  }

  async function newestPart(puppetId: string, kind: PartKind): Promise<StoredPart> {
    if (inHand.puppetId !== puppetId) inHand = { puppetId, parts: new Map() };
    const { parts } = inHand;
    const part =
      parts.get(kind) ??
      unsaved.get(puppetId)?.parts.get(kind) ??
      (await storedPart(puppetId, kind));
    // A stroke that was made while the record was being read is newer.
    return remember(parts, kind, () => part);
  }

  async function storedPart(puppetId: string, kind: PartKind): Promise<StoredPart> {
    const reading = await readPart(records, puppetId, kind);
    if (reading.status === 'read') return reading.value;
    throw new UnreadablePuppetError(reading.status === 'too-new' ? 'too-new' : 'damaged');
  }

  async function runAndTidy(puppetId: string, job: () => Promise<void>): Promise<void> {
    await writeUnsaved(puppetId);
    try {
      await job();
    } finally {
      // Whatever cannot be removed now is swept at the next launch.
      await removeLeftovers(services, puppetId).catch(() => {});
    }
  }

  return {
    readParts: (puppetId) => Promise.all(PART_KINDS.map((kind) => newestPart(puppetId, kind))),

    savePart(part) {
      if (inHand.puppetId === part.puppetId) inHand.parts.set(part.kind, part);
      unsavedWorkOf(part.puppetId).parts.set(part.kind, part);
      save(part.puppetId, () => writeUnsaved(part.puppetId));
    },

    saveSummary(puppetId) {
      unsavedWorkOf(puppetId).summaryTurn ??= 'last';
      save(puppetId, () => writeUnsaved(puppetId));
    },

    saveSummaryBeforeParts(puppetId) {
      unsavedWorkOf(puppetId).summaryTurn = 'first';
      save(puppetId, () => writeUnsaved(puppetId));
    },

    remove(puppetId) {
      unsaved.delete(puppetId);
      save(puppetId, async () => {
        await removeSummary(records, puppetId);
        await removeLeftovers(services, puppetId);
      });
    },

    attempt: (puppetId, job) =>
      new Promise((resolve, reject) => {
        save(createId(), () => runAndTidy(puppetId, job).then(resolve, reject));
      }),
  };
}
