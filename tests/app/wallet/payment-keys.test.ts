import { ApiError } from '@/lib/api/api-error';
import { sendPayment } from '@/lib/api/payment-keys';

const HOUR_MS = 60 * 60 * 1000;
const TIMEOUT = new ApiError('timeout', 'timeout');
const SERVER_ERROR = new ApiError('unexpected_response', 'bad gateway', { status: 502 });
const REFUSAL = new ApiError('insufficient_balance', 'balance is 0', { status: 409 });

afterEach(() => {
  jest.restoreAllMocks();
});

test.each([
  ['a retry after a timeout reuses the key', { error: TIMEOUT }, 1],
  ['a retry after a server error reuses the key', { error: SERVER_ERROR }, 1],
  ['a payment after a success gets a new key', {}, 2],
  ['a payment after a refusal gets a new key', { error: REFUSAL }, 2],
  ['another payload gets a new key', { error: TIMEOUT, secondAmountMinor: 200 }, 2],
  ['a payment 25 hours after a timeout gets a new key', { error: TIMEOUT, delayMs: 25 * HOUR_MS }, 2],
])('%s', async (_, { error, secondAmountMinor = 100, delayMs = 0 }, expectedKeyCount) => {
  const sendRequest = jest.fn();
  if (error) sendRequest.mockRejectedValueOnce(error);

  await Promise.allSettled([sendPayment({ scope: 'withdrawal', payload: 100 }, sendRequest)]);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + delayMs);
  await sendPayment({ scope: 'withdrawal', payload: secondAmountMinor }, sendRequest);

  const keys = sendRequest.mock.calls.map(([headers]) => headers['Idempotency-Key']);
  expect(new Set(keys).size).toBe(expectedKeyCount);
});
