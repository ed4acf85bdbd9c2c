import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Agent } from 'node:http';
import path from 'node:path';

import {
  type AxiosAdapter,
  type AxiosResponse,
  getAdapter,
  type InternalAxiosRequestConfig,
  isAxiosError,
} from 'axios';

import { type Client, createClient } from '@/lib/api/generated/client';
import { signIn, uploadMedia } from '@/lib/api/generated/sdk.gen';
import type { Media, TokenPair } from '@/lib/api/generated/types.gen';

/** A third of an access token's lifetime, so that a browser given these tokens has no need to refresh them. */
const SESSION_REUSE_MS = 5 * 60 * 1000;

export interface Credentials {
  email: string;
  password: string;
  handle: string;
}

const sendRequest = getAdapter('http');

/** Creates a client for the generated functions. Its errors name the request and include the response body. */
export function createApiClient(apiUrl: string, adapter: AxiosAdapter = sendRequest): Client {
  // On a busy machine, a reused connection can be one that the server has just closed as idle.
  const httpAgent = new Agent({ keepAlive: false });
  const client = createClient({ baseURL: apiUrl, adapter, httpAgent, proxy: false, throwOnError: true });
  client.instance.interceptors.response.use(undefined, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      const { config, status, data } = error.response;
      error.message = `${config.method?.toUpperCase()} ${config.url} returned ${status}: ${JSON.stringify(data)}`;
    }
    throw error;
  });
  return client;
}

export function createIdempotencyHeaders(): { 'Idempotency-Key': string } {
  return { 'Idempotency-Key': randomUUID() };
}

/** An account with an API client that signs in whenever it must, for example after the server's clock has moved. */
export class ApiUser implements Credentials {
  readonly email: string;
  readonly password: string;
  readonly handle: string;
  readonly client: Client;
  private session?: { tokens: Promise<TokenPair>; createdAt: number };

  constructor(
    private readonly apiUrl: string,
    credentials: Credentials,
  ) {
    ({ email: this.email, password: this.password, handle: this.handle } = credentials);
    this.client = createApiClient(apiUrl, (request) => this.sendAuthenticatedRequest(request));
  }

  /** Starts a login session that nothing else uses. */
  async createSession(): Promise<TokenPair> {
    const body = { email: this.email, password: this.password };
    return (await signIn({ client: createApiClient(this.apiUrl), body })).data;
  }

  /** Returns the tokens of the session that `client` uses. Sign-in is rate-limited, so frequent callers share it. */
  getTokens(): Promise<TokenPair> {
    if (!this.session || Date.now() - this.session.createdAt > SESSION_REUSE_MS) {
      this.session = { tokens: this.createSession(), createdAt: Date.now() };
    }
    return this.session.tokens;
  }

  async uploadMedia(filePath: string): Promise<Media> {
    const file = new File([await readFile(filePath)], path.basename(filePath));
    return (await uploadMedia({ client: this.client, body: { file } })).data;
  }

  private async sendAuthenticatedRequest(request: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const sendWithTokens = async (tokens: Promise<TokenPair>): Promise<AxiosResponse> => {
      request.headers.setAuthorization(`Bearer ${(await tokens).accessToken}`);
      return sendRequest(request);
    };
    const tokens = this.getTokens();
    try {
      return await sendWithTokens(tokens);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      if (this.session?.tokens === tokens) this.session = undefined;
      return sendWithTokens(this.getTokens());
    }
  }
}
