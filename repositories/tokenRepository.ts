import { credentialsSchema, type Credentials } from '@/protocol/auth';
import type { SecretStore } from '@/types/services';

const KEY = 'credentials';

export async function readCredentials(secrets: SecretStore): Promise<Credentials | null> {
  try {
    return credentialsSchema.parse(JSON.parse((await secrets.get(KEY)) ?? 'null'));
  } catch {
    // An anonymous token guards nothing that lasts, so a missing or unreadable one is replaced.
    return null;
  }
}

export function writeCredentials(secrets: SecretStore, credentials: Credentials): Promise<void> {
  return secrets.set(KEY, JSON.stringify(credentials));
}

export function removeCredentials(secrets: SecretStore): Promise<void> {
  return secrets.remove(KEY);
}
