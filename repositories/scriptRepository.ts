import { backdropPathsOf } from '@/domain/script/backdrops';
import { scriptSchema } from '@/domain/script/schema';
import type { Script } from '@/types/script';
import type { FileStore, RecordStorage } from '@/types/services';
import { listRecords, writeRecord, type RecordListing } from './records';

const KEY_PREFIX = 'script/';
const BACKDROP_FOLDER = 'backdrops';

export function listScripts(records: RecordStorage): Promise<RecordListing<Script>> {
  return listRecords(records, KEY_PREFIX, scriptSchema);
}

export function writeScript(records: RecordStorage, script: Script): Promise<void> {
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
