import { type AxiosAdapter, AxiosError, CanceledError, type InternalAxiosRequestConfig } from 'axios';

export type ApiRequest = {
  method: string;
  path: string;
  /** The values of the route's `{name}` segments. */
  params: Record<string, string>;
  query: Record<string, string>;
  headers: Record<string, string>;
  body: unknown;
  config: InternalAxiosRequestConfig;
};

class Failure {
  constructor(readonly createError: (config: InternalAxiosRequestConfig) => AxiosError) {}
}

/** A JSON body, a failure, or a function (possibly async) that returns one of them. */
type Reply = object | null | ((request: ApiRequest) => unknown);

export function apiError(status: number, code: string, fields?: Record<string, string>) {
  return new Failure((config) => {
    const response = { status, statusText: '', headers: {}, config, data: { code, message: code, fields } };
    return new AxiosError(
      `Request failed with status ${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      {},
      response,
    );
  });
}

export const networkError = new Failure(
  (config) => new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
);
export const timeoutError = new Failure(
  (config) => new AxiosError('Timeout', AxiosError.ECONNABORTED, config),
);

export const noResponse = () => new Promise(() => undefined);

function matchRoute(route: string, { method, path }: { method: string; path: string }) {
  const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(`${method} ${path}`);
  return match && { ...match.groups };
}

/** An HTTP adapter with scripted replies. A request that matches no route gets a 404. */
export class FakeApi {
  readonly requests: ApiRequest[] = [];
  private readonly routes: { route: string; replies: Reply[] }[] = [];

  /**
   * Answers `route`, such as `'GET /posts/{postId}'`, with each of `replies` in turn and then keeps giving the
   * last. A later call overrides an earlier one.
   */
  on(route: string, ...replies: Reply[]) {
    this.routes.unshift({ route, replies });
    return this;
  }

  /** Answers `route` only where no call to `on` does. */
  addDefault(route: string, reply: Reply) {
    this.routes.push({ route, replies: [reply] });
    return this;
  }

  getRequests(route: string) {
    return this.requests.filter((request) => matchRoute(route, request));
  }

  getLastRequest(route: string) {
    return this.getRequests(route).at(-1);
  }

  readonly adapter: AxiosAdapter = async (config) => {
    const url = new URL(config.url);
    const target = { method: config.method.toUpperCase(), path: url.pathname };
    const { route, replies } = this.routes.find(({ route }) => matchRoute(route, target)) ?? {
      route: '',
      replies: [apiError(404, 'not_found')],
    };
    const request = {
      ...target,
      params: matchRoute(route, target) ?? {},
      query: Object.fromEntries(url.searchParams),
      headers: config.headers.toJSON(true),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      config,
    };
    this.requests.push(request);

    const reply = replies.length > 1 ? replies.shift() : replies[0];
    const result = typeof reply === 'function' ? await reply(request) : reply;
    if (config.signal?.aborted) throw new CanceledError();
    if (result instanceof Failure) throw result.createError(config);
    return { status: 200, statusText: 'OK', headers: {}, config, data: JSON.stringify(result ?? null) };
  };
}
