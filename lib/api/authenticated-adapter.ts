import { type AxiosAdapter, isAxiosError } from 'axios';

import { refreshAccessToken } from '@/lib/auth/refresh';
import { getSession } from '@/lib/auth/session-store';

import { ApiError } from './api-error';

/** Wraps `adapter` to send the access token and, after a 401, to refresh it and repeat the request once. */
export function createAuthenticatedAdapter(adapter: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const session = getSession();
    if (!session) return adapter(config);

    const sendRequest = async (accessToken: string): ReturnType<AxiosAdapter> => {
      config.headers.setAuthorization(`Bearer ${accessToken}`);
      const response = await adapter(config);
      assertSessionIsCurrent(session.id);
      return response;
    };

    try {
      return await sendRequest(session.accessToken);
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      assertSessionIsCurrent(session.id);
      return sendRequest(await refreshAccessToken(session.accessToken));
    }
  };
}

/** Keeps one account's request from being repeated for, or answered to, the account that signs in next. */
function assertSessionIsCurrent(sessionId: string): void {
  if (getSession()?.id !== sessionId) {
    throw new ApiError('cancelled', 'The session that made the request has ended');
  }
}
