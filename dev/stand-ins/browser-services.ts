import { getAdapter } from 'axios';

import { createSocketIoSocket } from '@/lib/chat/socket';
import { PermissionDeniedError } from '@/lib/device/errors';
import type { DeviceLocation, Services, Tokens, TokenStore } from '@/lib/services';

import { AdjustableConnectivity } from './adjustable-connectivity';
import {
  browserDocumentPicker,
  browserFileSharing,
  browserFileStore,
  browserMediaPicker,
  browserVideoThumbnails,
} from './browser-files';
import { DrawnMapView } from './drawn-map/drawn-map-view';

const API_URL_KEY = 'setfolk.preview.apiUrl';
const TOKENS_KEY = 'setfolk.preview.tokens';
const DEFAULT_API_PORT = 8080;

/** Reads the `apiUrl` query parameter, remembers it for the tab and removes it so that no screen receives it. */
function resolveApiUrl(): string {
  const pageUrl = new URL(location.href);
  const apiUrl = pageUrl.searchParams.get('apiUrl');
  if (apiUrl) {
    sessionStorage.setItem(API_URL_KEY, apiUrl);
    pageUrl.searchParams.delete('apiUrl');
    history.replaceState(null, '', pageUrl);
  }
  return sessionStorage.getItem(API_URL_KEY) ?? `http://${location.hostname}:${DEFAULT_API_PORT}`;
}

const tokenStore: TokenStore = {
  load: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null') as Tokens | null,
  save: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(TOKENS_KEY),
};

const deviceLocation: DeviceLocation = {
  getCurrentPosition: () =>
    new Promise((resolve, reject) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => reject(new PermissionDeniedError('location')),
      );
    }),
};

export function createBrowserServices(): Services {
  const connectivity = new AdjustableConnectivity(navigator.onLine);
  addEventListener('online', () => connectivity.setOnline(true));
  addEventListener('offline', () => connectivity.setOnline(false));

  return {
    apiUrl: resolveApiUrl(),
    httpAdapter: getAdapter('xhr'),
    createChatSocket: createSocketIoSocket,
    connectivity,
    tokenStore,
    mediaPicker: browserMediaPicker,
    documentPicker: browserDocumentPicker,
    fileStore: browserFileStore,
    fileSharing: browserFileSharing,
    videoThumbnails: browserVideoThumbnails,
    deviceLocation,
    MapView: DrawnMapView,
  };
}
