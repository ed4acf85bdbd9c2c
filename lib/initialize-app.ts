import { onlineManager } from '@tanstack/react-query';

import { hasErrorCode } from './api/api-error';
import { createAuthenticatedAdapter } from './api/authenticated-adapter';
import { client } from './api/generated/client.gen';
import { createHttpClient } from './api/http-client';
import { restoreSession } from './auth/session';
import { invalidateOperations } from './query/cache-updates';
import { type Services, setServices } from './services';

/** These refusals can mean that the account's status or role has changed since it was loaded. */
function refetchAccountOnRefusal(error: unknown): Promise<never> {
  if (hasErrorCode(error, 'account_restricted', 'forbidden')) void invalidateOperations('getAccount');
  return Promise.reject(error);
}

/** Connects the API client and the query cache to `services`, then restores the previous run's session. */
export function initializeApp(services: Services): Promise<void> {
  setServices(services);
  onlineManager.setEventListener(services.connectivity.subscribe);
  const httpClient = createHttpClient(createAuthenticatedAdapter(services.httpAdapter));
  httpClient.interceptors.response.use(undefined, refetchAccountOnRefusal);
  client.setConfig({ baseURL: services.apiUrl, axios: httpClient });
  return restoreSession();
}
