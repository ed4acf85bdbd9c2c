import { renderHook } from '@testing-library/react-native';

import { useIdempotencyKey } from '@/hooks/use-idempotency-key';

test.each([
  ['a retry of the same payload reuses the key', { isFirstSuccessful: false, secondAmountMinor: 100 }, 1],
  ['a changed payload gets a new key', { isFirstSuccessful: false, secondAmountMinor: 200 }, 2],
  ['the same payload after a success gets a new key', { isFirstSuccessful: true, secondAmountMinor: 100 }, 2],
])('%s', async (_, { isFirstSuccessful, secondAmountMinor }, expectedKeyCount) => {
  const { result } = await renderHook(useIdempotencyKey);
  const sendRequest = jest.fn();
  if (!isFirstSuccessful) sendRequest.mockRejectedValueOnce(new Error('timeout'));

  await Promise.allSettled([result.current({ amountMinor: 100 }, sendRequest)]);
  await result.current({ amountMinor: secondAmountMinor }, sendRequest);

  const keys = sendRequest.mock.calls.map(([headers]) => headers['Idempotency-Key']);
  expect(new Set(keys).size).toBe(expectedKeyCount);
});
