import axios, {
  HttpStatusCode,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { Credentials } from '@/protocol/auth';
import { readCredentials, writeCredentials } from '@/repositories/tokenRepository';
import type { Services } from '@/types/services';
import { signInAnonymously } from './auth';

export class SignInError extends Error {
  constructor(cause: unknown) {
    super('Sign-in unavailable, retry', { cause });
  }
}

/** The way to our server. It signs in when first needed, and throws `SignInError` if it cannot. */
export interface ServerClient {
  url: string;
  /** Pass a token that the server has just refused to get a new one. */
  getCredentials: (refusedToken?: string) => Promise<Credentials>;
  /** Sends the token as a bearer header, and signs in again once if it is refused. */
  request: <Body = unknown>(config: AxiosRequestConfig) => Promise<AxiosResponse<Body>>;
}

export function createServerClient({
  serverUrl,
  secrets,
}: Pick<Services, 'serverUrl' | 'secrets'>): ServerClient {
  // Callers that arrive together share one sign-in, and so one member id.
  let signingIn: Promise<Credentials> | null = null;

  async function signIn(): Promise<Credentials> {
    try {
      const credentials = await signInAnonymously(serverUrl);
      await writeCredentials(secrets, credentials);
      return credentials;
    } catch (error) {
      throw new SignInError(error);
    } finally {
      signingIn = null;
    }
  }

  async function getCredentials(refusedToken?: string): Promise<Credentials> {
    const stored = await (signingIn ?? readCredentials(secrets));
    if (stored && stored.token !== refusedToken) return stored;
    signingIn ??= signIn();
    return signingIn;
  }

  function send<Body>(config: AxiosRequestConfig, token: string): Promise<AxiosResponse<Body>> {
    return axios.request<Body>({
      ...config,
      baseURL: serverUrl,
      // The token must never go to another host, whatever address an answer names.
      allowAbsoluteUrls: false,
      headers: { ...config.headers, Authorization: `Bearer ${token}` },
    });
  }

  async function request<Body>(config: AxiosRequestConfig): Promise<AxiosResponse<Body>> {
    const { token } = await getCredentials();
    try {
      return await send<Body>(config, token);
    } catch (error) {
      if (!isAxiosError(error) || error.status !== HttpStatusCode.Unauthorized) throw error;
      return send<Body>(config, (await getCredentials(token)).token);
    }
  }

  return { url: serverUrl, getCredentials, request };
}
