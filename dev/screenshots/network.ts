import type { Page, Request, Route } from '@playwright/test';

import type { Endpoint, Scene } from './scene';

const IDLE_DURATION_MS = 500;
const IDLE_TIMEOUT_MS = 20_000;
const POLL_INTERVAL_MS = 50;
/** Media elements and socket polling keep requests open indefinitely. */
const TRACKED_RESOURCE_TYPES = ['fetch', 'font', 'image', 'xhr'];
const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Applies a scene's simulated responses to a page, and tracks the page's unfinished requests. */
export class SceneNetwork {
  private readonly pendingRequests = new Set<Request>();
  private lastActivityTime = Date.now();

  constructor(
    private readonly page: Page,
    private readonly apiUrl: string,
  ) {
    page.on('request', (request) => {
      if (!TRACKED_RESOURCE_TYPES.includes(request.resourceType()) || request.url().includes('/socket.io/'))
        return;
      this.pendingRequests.add(request);
    });
    page.on('requestfinished', (request) => this.stopTracking(request));
    page.on('requestfailed', (request) => this.stopTracking(request));
  }

  async simulateResponses(scene: Scene): Promise<void> {
    await this.routeEndpoint(scene.loadingEndpoint, (route) => this.stopTracking(route.request()));
    await this.routeEndpoint(scene.failingEndpoint, (route) =>
      route.fulfill({
        status: 500,
        headers: CORS_HEADERS,
        json: { code: 'internal_error', message: 'Simulated failure' },
      }),
    );
    await this.routeEndpoint(scene.emptyEndpoint, (route) =>
      route.fulfill({ headers: CORS_HEADERS, json: { items: [], nextCursor: null } }),
    );
  }

  /** Waits until no request has been pending for long enough that transitions have ended too. */
  async waitUntilIdle(): Promise<void> {
    const deadline = Date.now() + IDLE_TIMEOUT_MS;
    this.lastActivityTime = Date.now();
    while (this.pendingRequests.size > 0 || Date.now() - this.lastActivityTime < IDLE_DURATION_MS) {
      if (Date.now() > deadline) {
        const urls = [...this.pendingRequests].map((request) => request.url());
        throw new Error(
          `The network was not idle within ${IDLE_TIMEOUT_MS} ms; pending: [${urls.join(', ')}]`,
        );
      }
      // Waiting in the page makes the wait longer while its main thread is busy rendering.
      await this.page.evaluate(`new Promise((resolve) => setTimeout(resolve, ${POLL_INTERVAL_MS}))`);
    }
  }

  private stopTracking(request: Request): void {
    if (this.pendingRequests.delete(request)) this.lastActivityTime = Date.now();
  }

  private async routeEndpoint(
    endpoint: Endpoint | undefined,
    handler: (route: Route) => unknown,
  ): Promise<void> {
    if (!endpoint) return;
    const isMatch = ({ origin, pathname }: URL): boolean =>
      origin === this.apiUrl &&
      (typeof endpoint === 'string' ? pathname === endpoint : endpoint.test(pathname));
    await this.page.route(isMatch, handler);
  }
}
