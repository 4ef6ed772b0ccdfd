import { PART_KINDS, type PuppetSummary } from '@/types/puppet';
import type { RecordStorage, Services } from '@/types/services';
import { isShownBy, listPictureSets } from './puppetPictureRepository';
import { listPartOwners, readPart, readSummary, removeParts } from './puppetRepository';

type Storage = Pick<Services, 'records' | 'files'>;

/**
 * Removes whatever a puppet's stored summary does not name: other sets of pictures or, when there
 * is no summary, everything. A summary that cannot be read may name anything, so all is kept.
 */
export async function removeLeftovers(
  { records, files }: Storage,
  puppetId: string,
): Promise<void> {
  const summary = await readSummary(records, puppetId);
  if (summary.status === 'missing') await removeParts(records, puppetId);
  else if (summary.status !== 'read') return;

  for (const set of await listPictureSets(files)) {
    const isInUse = summary.status === 'read' && isShownBy(summary.value, set);
    if (set.puppetId === puppetId && !isInUse) await files.remove(set.folder);
  }
}

async function hasUnreadablePart(records: RecordStorage, puppetId: string): Promise<boolean> {
  const parts = await Promise.all(PART_KINDS.map((kind) => readPart(records, puppetId, kind)));
  return parts.some(({ status }) => status === 'damaged' || status === 'too-new');
}

/** Clears up after work that was cut short. When none was, it reads only keys and folder names. */
export async function sweepLeftovers(storage: Storage, puppets: PuppetSummary[]): Promise<void> {
  const byId = new Map(puppets.map((puppet) => [puppet.id, puppet]));
  const suspects = new Set((await listPartOwners(storage.records)).filter((id) => !byId.has(id)));
  for (const set of await listPictureSets(storage.files)) {
    const owner = byId.get(set.puppetId);
    if (!owner || !isShownBy(owner, set)) suspects.add(set.puppetId);
  }

  for (const puppetId of suspects) {
    if (await hasUnreadablePart(storage.records, puppetId)) continue;
    await removeLeftovers(storage, puppetId);
  }
}
