import { z } from 'zod';
import { limitedText, TEXT_LIMITS } from '@/domain/text';
import type { RecordStorage } from '@/types/services';
import type { Settings } from '@/types/settings';
import { readRecord, writeRecord, type RecordReading } from './records';

const KEY = 'settings';

const settingsSchema: z.ZodType<Settings> = z.object({
  handedness: z.enum(['left', 'right']),
  smoothing: z.number().min(0).max(1),
  nickname: limitedText(TEXT_LIMITS.nickname),
  hasSeenGestures: z.boolean(),
});

export function readSettings(records: RecordStorage): Promise<RecordReading<Settings>> {
  return readRecord(records, KEY, settingsSchema);
}

export function writeSettings(records: RecordStorage, settings: Settings): Promise<void> {
  return writeRecord(records, KEY, settings);
}
