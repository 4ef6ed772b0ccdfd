import { takeSchema } from '@/domain/stage/takes';
import type { FileStore, RecordStorage, Services } from '@/types/services';
import type { Take } from '@/types/take';
import { listRecords, writeRecord, type RecordListing } from './records';

const KEY_PREFIX = 'take/';

const folderOf = (takeId: string): string => `takes/${takeId}`;

export function listTakes(records: RecordStorage): Promise<RecordListing<Take>> {
  return listRecords(records, KEY_PREFIX, takeSchema);
}

export function writeTake(records: RecordStorage, take: Take): Promise<void> {
  return writeRecord(records, KEY_PREFIX + take.id, take);
}

/** Writes the picture for a take's next frame, and gives its path. */
export async function writeFrame(files: FileStore, take: Take, jpeg: Uint8Array): Promise<string> {
  const path = `${folderOf(take.id)}/frame-${take.framePaths.length + 1}.jpg`;
  await files.write(path, jpeg);
  return path;
}

export async function removeTake({ records, files }: Services, takeId: string): Promise<void> {
  // Pictures first: if the app stops in between, the take is still listed and can be deleted again.
  await files.remove(folderOf(takeId));
  await records.multiRemove([KEY_PREFIX + takeId]);
}
