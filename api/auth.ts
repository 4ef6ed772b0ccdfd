import axios from 'axios';
import { credentialsSchema, type Credentials } from '@/protocol/auth';

const SIGN_IN_TIMEOUT_MS = 8_000;

export async function signInAnonymously(serverUrl: string): Promise<Credentials> {
  const response = await axios.post(
    '/auth/anonymous',
    {},
    { baseURL: serverUrl, timeout: SIGN_IN_TIMEOUT_MS },
  );
  return credentialsSchema.parse(response.data);
}
