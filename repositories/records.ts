import { z } from 'zod';
import type { RecordStorage } from '@/types/services';

const FORMAT_VERSION = 1;

/** Why a stored record cannot be opened. Such a record is reported and never written over. */
export type RecordFault = 'damaged' | 'too-new';

export type RecordReading<Value> =
  { status: 'read'; value: Value } | { status: 'missing' | RecordFault };

export interface RecordListing<Value> {
  values: Value[];
  faults: { key: string; fault: RecordFault }[];
}

const versionSchema = z.object({ formatVersion: z.int().positive() });

export function writeRecord(records: RecordStorage, key: string, value: object): Promise<void> {
  return records.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, ...value }));
}

export async function readRecord<Value>(
  records: RecordStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<RecordReading<Value>> {
  try {
    const text = await records.getItem(key);
    if (text === null) return { status: 'missing' };
    const stored: unknown = JSON.parse(text);
    if (versionSchema.parse(stored).formatVersion > FORMAT_VERSION) return { status: 'too-new' };
    return { status: 'read', value: schema.parse(stored) };
  } catch {
    return { status: 'damaged' };
  }
}

/** Reads each record under a prefix on its own, so that one bad record spoils no other. */
export async function listRecords<Value>(
  records: RecordStorage,
  prefix: string,
  schema: z.ZodType<Value>,
): Promise<RecordListing<Value>> {
  const keys = (await records.getAllKeys()).filter((key) => key.startsWith(prefix));
  const readings = await Promise.all(keys.map((key) => readRecord(records, key, schema)));
  const listing: RecordListing<Value> = { values: [], faults: [] };
  readings.forEach((reading, index) => {
    if (reading.status === 'read') listing.values.push(reading.value);
    else if (reading.status !== 'missing')
      listing.faults.push({ key: keys[index], fault: reading.status });
  });
  return listing;
}
