import type { Services } from '@/types/services';
import { removeCredentials } from './tokenRepository';

/** Records go first, so that an interruption leaves none that names a missing file. */
export async function eraseEverything({ records, files, secrets }: Services): Promise<void> {
  const keys = await records.getAllKeys();
  // AsyncStorage refuses an empty list.
  if (keys.length > 0) await records.multiRemove(keys);
  await files.remove('');
  await removeCredentials(secrets);
}
