import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import type { IdempotencyHeaders } from '@/lib/api/payment-keys';

export type SendIdempotently = <Result>(
  payload: unknown,
  sendRequest: (headers: IdempotencyHeaders) => Promise<Result>,
) => Promise<Result>;

/**
 * Gives each user intent one `Idempotency-Key`. A retry of the same `payload` reuses the key, so a request
 * whose response was lost takes effect once. A changed payload or a success starts a new intent.
 *
 * @example
 * const sendIdempotently = useIdempotencyKey();
 * useMutation({ mutationFn: (body: NewPost) => sendIdempotently(body, (headers) => createPost({ body, headers })) });
 */
export function useIdempotencyKey(): SendIdempotently {
  const intentRef = useRef<{ payloadJson: string; key: string } | null>(null);

  return async (payload, sendRequest) => {
    const payloadJson = JSON.stringify(payload ?? null);
    if (intentRef.current?.payloadJson !== payloadJson) {
      intentRef.current = { payloadJson, key: randomUUID() };
    }
    const result = await sendRequest({ 'Idempotency-Key': intentRef.current.key });
    intentRef.current = null;
    return result;
  };
}
