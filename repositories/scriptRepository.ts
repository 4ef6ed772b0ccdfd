import { scriptSchema } from '@/domain/script/schema';
import type { Script } from '@/types/script';
import type { RecordStorage } from '@/types/services';
import { listRecords, writeRecord, type RecordListing } from './records';

const KEY_PREFIX = 'script/';

export function listScripts(records: RecordStorage): Promise<RecordListing<Script>> {
  return listRecords(records, KEY_PREFIX, scriptSchema);
}

export function writeScript(records: RecordStorage, script: Script): Promise<void> {
  return writeRecord(records, KEY_PREFIX + script.id, script);
}
