import { ApiError, hasErrorStatus } from '@/lib/api/api-error';
import { createHttpClient } from '@/lib/api/http-client';
import { getServices, type Tokens } from '@/lib/services';

import { endSession, updateSessionTokens } from './session';
import { getSession, type Session } from './session-store';

const pendingRefreshes = new Map<Session['id'], Promise<string>>();

async function rotateTokens({ id, refreshToken }: Session): Promise<string> {
  const { apiUrl, httpAdapter } = getServices();
  try {
    const { data } = await createHttpClient(httpAdapter).post<Tokens>(`${apiUrl}/auth/refresh`, {
      refreshToken,
    });
    if (getSession()?.id !== id) throw new ApiError('cancelled', 'The session ended during the refresh');
    await updateSessionTokens(data);
    return data.accessToken;
  } catch (error) {
    if (hasErrorStatus(error, 401) && getSession()?.id === id) await endSession();
    throw error;
  } finally {
    pendingRefreshes.delete(id);
  }
}

/**
 * Resolves to an access token newer than `rejectedAccessToken`. Concurrent callers share one request.
 * Only a rejected refresh token signs out; a timeout or a 5xx rejects and keeps the session.
 */
export async function refreshAccessToken(rejectedAccessToken: string): Promise<string> {
  const session = getSession();
  if (!session) throw new ApiError('cancelled', 'There is no session to refresh');
  if (session.accessToken !== rejectedAccessToken) return session.accessToken;

  const refresh = pendingRefreshes.get(session.id) ?? rotateTokens(session);
  pendingRefreshes.set(session.id, refresh);
  return refresh;
}
