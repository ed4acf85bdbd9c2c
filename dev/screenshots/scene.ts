import type { Page } from '@playwright/test';

import type { SeedContext } from '../seed/context';
import type { Handle } from '../seed/people';

/** Looks up ids, or arranges data through the API, as any seeded user. */
export type SceneContext = Omit<SeedContext, 'setTimeAgo'>;

/** An API path such as '/feed', or a pattern that is tested against the path. */
export type Endpoint = string | RegExp;

export interface Scene {
  /** Kebab-case, and unique in its file. */
  name: string;
  /** The app is signed out when this is omitted. */
  user?: Handle;
  path: string | ((context: SceneContext) => Promise<string>);
  /** Requests to this endpoint never complete. */
  loadingEndpoint?: Endpoint;
  /** Requests to this endpoint get a 500. The picture is taken when a retry button shows. */
  failingEndpoint?: Endpoint;
  /** Requests to this endpoint get an empty page. */
  emptyEndpoint?: Endpoint;
  /** The connection drops after the screen has loaded, and before `actions`. */
  isOffline?: boolean;
  actions?(page: Page, context: SceneContext): Promise<void>;
}

/** Returns `scene` with its loading, error, empty and offline states, for a screen that lists `endpoint`. */
export function createListScenes(scene: Scene, endpoint: Endpoint): Scene[] {
  return [
    scene,
    { ...scene, name: `${scene.name}-loading`, loadingEndpoint: endpoint },
    { ...scene, name: `${scene.name}-error`, failingEndpoint: endpoint },
    { ...scene, name: `${scene.name}-empty`, emptyEndpoint: endpoint },
    { ...scene, name: `${scene.name}-offline`, isOffline: true },
  ];
}
