import { AdjustableConnectivity } from '@/dev/stand-ins/adjustable-connectivity';
import { InMemoryChatServer } from '@/dev/stand-ins/in-memory-chat-server';
import { InMemoryTokenStore } from '@/dev/stand-ins/in-memory-token-store';
import { createUploadForm } from '@/lib/media/upload';
import type { Services, Tokens } from '@/lib/services';

import { CURRENT_USER_ID } from './builders';
import type { FakeApi } from './fake-api';

export const TEST_TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1' };

/** Device functions are Jest mocks: `services.mediaPicker.pickMedia.mockResolvedValue([buildPickedMedia()])`. */
export function createTestServices(api: FakeApi, tokens: Tokens | null = TEST_TOKENS) {
  return {
    apiUrl: 'http://api.test',
    httpAdapter: api.adapter,
    createChatSocket: new InMemoryChatServer(CURRENT_USER_ID).createSocket,
    connectivity: new AdjustableConnectivity(),
    tokenStore: new InMemoryTokenStore(tokens),
    mediaPicker: { pickMedia: jest.fn(async () => []) },
    documentPicker: { pickDocument: jest.fn(async () => null) },
    fileStore: {
      createUploadBody: jest.fn(async (file) => createUploadForm(file.uri)),
      keepFile: jest.fn(async (file) => file),
      resolveUri: (storedUri) => storedUri,
      releaseFile: jest.fn(async () => undefined),
      releaseUnusedFiles: jest.fn(async () => undefined),
    },
    fileSharing: { shareTextFile: jest.fn(async () => undefined) },
    videoThumbnails: { createThumbnail: jest.fn(async (uri, timeMs) => `${uri}-${timeMs}.jpg`) },
    deviceLocation: { getCurrentPosition: jest.fn(async () => ({ lat: 34.05, lng: -118.24 })) },
    MapView: null,
  } satisfies Services;
}
