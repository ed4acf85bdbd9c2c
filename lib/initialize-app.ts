import { onlineManager } from '@tanstack/react-query';

import { createAuthenticatedAdapter } from './api/authenticated-adapter';
import { client } from './api/generated/client.gen';
import { createHttpClient } from './api/http-client';
import { restoreSession } from './auth/session';
import { type Services, setServices } from './services';

/** Connects the API client and the query cache to `services`, then restores the previous run's session. */
export function initializeApp(services: Services): Promise<void> {
  setServices(services);
  onlineManager.setEventListener(services.connectivity.subscribe);
  client.setConfig({
    baseURL: services.apiUrl,
    axios: createHttpClient(createAuthenticatedAdapter(services.httpAdapter)),
  });
  return restoreSession();
}
