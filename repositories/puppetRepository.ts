import { z } from 'zod';
import { partArtSchema, puppetSummarySchema } from '@/domain/puppet/schema';
import { PART_KINDS, type PartKind, type PuppetPart, type PuppetSummary } from '@/types/puppet';
import type { RecordStorage } from '@/types/services';
import {
  listRecords,
  readRecord,
  writeRecord,
  type RecordFault,
  type RecordListing,
  type RecordReading,
} from './records';

const SUMMARY_PREFIX = 'puppet/';
const PART_PREFIX = 'part/';

/** A part's image path follows from its puppet's summary, so it is not stored. */
export type StoredPart = Omit<PuppetPart, 'imagePath'>;

const storedPartSchema = partArtSchema.safeExtend({ id: z.uuid(), puppetId: z.uuid() });

const FAULT_MESSAGES: Record<RecordFault, string> = {
  damaged: 'Part of this puppet could not be read. Nothing has been changed or deleted.',
  'too-new': 'This puppet was saved by a newer Lamphide. Update the app to open it.',
};

export class UnreadablePuppetError extends Error {
  constructor(fault: RecordFault) {
    super(FAULT_MESSAGES[fault]);
  }
}

const partKey = (puppetId: string, kind: PartKind): string => `${PART_PREFIX}${puppetId}/${kind}`;

export function listSummaries(records: RecordStorage): Promise<RecordListing<PuppetSummary>> {
  return listRecords(records, SUMMARY_PREFIX, puppetSummarySchema);
}

export function readSummary(
  records: RecordStorage,
  puppetId: string,
): Promise<RecordReading<PuppetSummary>> {
  return readRecord(records, SUMMARY_PREFIX + puppetId, puppetSummarySchema);
}

export function writeSummary(records: RecordStorage, summary: PuppetSummary): Promise<void> {
  return writeRecord(records, SUMMARY_PREFIX + summary.id, summary);
}

export function removeSummary(records: RecordStorage, puppetId: string): Promise<void> {
  return records.multiRemove([SUMMARY_PREFIX + puppetId]);
}

export function readPart(
  records: RecordStorage,
  puppetId: string,
  kind: PartKind,
): Promise<RecordReading<StoredPart>> {
  return readRecord(records, partKey(puppetId, kind), storedPartSchema);
}

export function writePart(records: RecordStorage, part: StoredPart): Promise<void> {
  return writeRecord(records, partKey(part.puppetId, part.kind), { ...part, imagePath: undefined });
}

export function removeParts(records: RecordStorage, puppetId: string): Promise<void> {
  return records.multiRemove(PART_KINDS.map((kind) => partKey(puppetId, kind)));
}

/** The id of the puppet that each stored part belongs to. It reads only keys. */
export async function listPartOwners(records: RecordStorage): Promise<string[]> {
  const keys = await records.getAllKeys();
  return keys.filter((key) => key.startsWith(PART_PREFIX)).map((key) => key.split('/')[1]);
}
