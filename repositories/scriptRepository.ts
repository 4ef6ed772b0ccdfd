import { backdropPathsOf } from '@/domain/script/backdrops';
import { scriptSchema } from '@/domain/script/schema';
import type { Script } from '@/types/script';
import type { FileStore, RecordStorage } from '@/types/services';
import { listRecords, writeRecord, type RecordListing } from './records';

const KEY_PREFIX = 'script/';
const BACKDROP_FOLDER = 'backdrops';

/** Android writes a larger record, but cannot read it back. Only pages of emoji come near it. */
const MAX_RECORD_BYTES = 1_900_000;
const MOST_BYTES_A_CODE_UNIT = 3;

const mostBytesOf = (script: Script): number =>
  JSON.stringify(script).length * MOST_BYTES_A_CODE_UNIT;

export function listScripts(records: RecordStorage): Promise<RecordListing<Script>> {
  return listRecords(records, KEY_PREFIX, scriptSchema);
}

export async function writeScript(records: RecordStorage, script: Script): Promise<void> {
  if (mostBytesOf(script) > MAX_RECORD_BYTES) throw new Error('This script is too large to store.');
  return writeRecord(records, KEY_PREFIX + script.id, script);
}

export function removeScript(records: RecordStorage, scriptId: string): Promise<void> {
  return records.multiRemove([KEY_PREFIX + scriptId]);
}

export async function writeBackdrop(
  files: FileStore,
  id: string,
  jpeg: Uint8Array,
): Promise<string> {
  const path = `${BACKDROP_FOLDER}/${id}.jpg`;
  await files.write(path, jpeg);
  return path;
}

/** The pictures that no script names: the app was closed between a file and its record. */
export async function findStrayBackdrops(
  files: FileStore,
  scripts: RecordListing<Script>,
): Promise<string[]> {
  // A script that cannot be read may own any of them.
  if (scripts.faults.length > 0) return [];
  const named = new Set(scripts.values.flatMap(backdropPathsOf));
  const paths = (await files.list(BACKDROP_FOLDER)).map((name) => `${BACKDROP_FOLDER}/${name}`);
  return paths.filter((path) => !named.has(path));
}
