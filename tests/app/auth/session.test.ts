import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccount } from '@/lib/api/generated';
import { endSession, startSession } from '@/lib/auth/session';
import { getSession } from '@/lib/auth/session-store';
import { initializeApp } from '@/lib/initialize-app';
import { queryClient } from '@/lib/query/query-client';
import { createAccountStore } from '@/lib/storage/account-store';
import { loadDraft, saveDraft } from '@/lib/storage/drafts';

import { buildAccount } from '../support/builders';
import { apiError, FakeApi, timeoutError } from '../support/fake-api';
import { createTestServices } from '../support/test-services';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const OTHER_ACCOUNT_TOKENS = { accessToken: 'access-b', refreshToken: 'refresh-b' };
const useQueueStore = createAccountStore('test-queue', { messages: [] });

function replyToNewTokenOnly({ headers }) {
  return headers.Authorization === 'Bearer access-2' ? buildAccount() : apiError(401, 'unauthenticated');
}

async function startWithExpiredToken(refreshReply) {
  const api = new FakeApi().on('GET /me', replyToNewTokenOnly).on('POST /auth/refresh', refreshReply);
  const services = createTestServices(api);
  await initializeApp(services);
  return { api, services };
}

test('five concurrent 401s share one refresh and all succeed', async () => {
  const { api, services } = await startWithExpiredToken(NEW_TOKENS);

  const responses = await Promise.all(Array.from({ length: 5 }, () => getAccount()));

  expect(responses.map((response) => response.status)).toEqual([200, 200, 200, 200, 200]);
  expect(api.getRequests('POST /auth/refresh').map((request) => request.body)).toEqual([
    { refreshToken: 'refresh-1' },
  ]);
  expect(services.tokenStore.tokens).toEqual(NEW_TOKENS);
});

test.each([
  ['times out', timeoutError, 'timeout'],
  ['gets a 503', apiError(503, 'service_unavailable'), 'service_unavailable'],
])('a refresh that %s keeps the user signed in', async (_, refreshReply, code) => {
  const { services } = await startWithExpiredToken(refreshReply);

  await expect(getAccount()).rejects.toMatchObject({ code });

  expect(getSession()).not.toBeNull();
  expect(services.tokenStore.tokens.refreshToken).toBe('refresh-1');
});

test('a rejected refresh signs out', async () => {
  const { services } = await startWithExpiredToken(apiError(401, 'unauthenticated'));

  await expect(getAccount()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(getSession()).toBeNull();
  expect(services.tokenStore.tokens).toBeNull();
});

test('a request times out after 15 seconds', async () => {
  const { api } = await startWithExpiredToken(NEW_TOKENS);

  await getAccount();

  expect(api.requests.map((request) => request.config.timeout)).toEqual([15_000, 15_000, 15_000]);
});

test("nothing of one account's remains when another signs in", async () => {
  await initializeApp(createTestServices(new FakeApi()));
  useQueueStore.setState({ messages: ['secret message'] });
  saveDraft('post', { caption: 'secret caption' });
  queryClient.setQueryData(['feed'], 'secret feed');

  await endSession();
  await startSession(OTHER_ACCOUNT_TOKENS);

  expect(useQueueStore.getState()).toEqual({ messages: [] });
  expect(loadDraft('post')).toBeUndefined();
  expect(queryClient.getQueryData(['feed'])).toBeUndefined();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a write that arrives after sign-out is not stored', async () => {
  await initializeApp(createTestServices(new FakeApi()));

  await endSession();
  useQueueStore.setState({ messages: ['secret message'] });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("one account's request is not repeated with the next account's token", async () => {
  const api = new FakeApi().on('GET /me', async () => {
    await endSession();
    await startSession(OTHER_ACCOUNT_TOKENS);
    return apiError(401, 'unauthenticated');
  });
  await initializeApp(createTestServices(api));

  await expect(getAccount()).rejects.toMatchObject({ code: 'cancelled' });

  expect(api.requests).toHaveLength(1);
});
