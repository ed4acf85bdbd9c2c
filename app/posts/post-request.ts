import { randomUUID } from 'expo-crypto';

import { isRefusal } from '@/lib/api/api-error';
import { createPost, type CreatePostRequest, type Post } from '@/lib/api/generated';
import { cancelPublishRequest } from '@/lib/posts/post-cancellation';
import { createAccountStore } from '@/lib/storage/account-store';

/** `bodyJson` is null once a cancellation has started, because the key can no longer be reused. */
type PostRequest = { idempotencyKey: string; bodyJson: string | null };

/** The publish requests whose outcome is unknown, by draft key. */
const useRequestStore = createAccountStore<Record<string, PostRequest | undefined>>('post-requests', {});

function storeRequest(draftKey: string, request: PostRequest | undefined): void {
  useRequestStore.setState({ [draftKey]: request });
}

export function useHasUnconfirmedRequest(draftKey: string): boolean {
  return useRequestStore((requests) => requests[draftKey] !== undefined);
}

/** Whether the draft has an unconfirmed request that `body` does not repeat. */
export function hasOutdatedRequest(draftKey: string, body: CreatePostRequest): boolean {
  const request = useRequestStore.getState()[draftKey];
  return request !== undefined && request.bodyJson !== JSON.stringify(body);
}

/** Deletes the post that the draft's unconfirmed request created, if any, with its media. */
export async function cancelUnconfirmedRequest(draftKey: string): Promise<void> {
  const request = useRequestStore.getState()[draftKey];
  if (!request) return;
  storeRequest(draftKey, { ...request, bodyJson: null });
  await cancelPublishRequest(request.idempotencyKey);
}

export function clearUnconfirmedRequest(draftKey: string): void {
  storeRequest(draftKey, undefined);
}

/** Reuses the key of an unconfirmed request with the same `body`. Cancel an outdated request first. */
export async function sendPostRequest(draftKey: string, body: CreatePostRequest): Promise<Post> {
  const repeatedRequest = hasOutdatedRequest(draftKey, body)
    ? undefined
    : useRequestStore.getState()[draftKey];
  const request = repeatedRequest ?? { idempotencyKey: randomUUID(), bodyJson: JSON.stringify(body) };
  storeRequest(draftKey, request);
  try {
    const { data: post } = await createPost({ body, headers: { 'Idempotency-Key': request.idempotencyKey } });
    clearUnconfirmedRequest(draftKey);
    return post;
  } catch (error) {
    // A refusal does not determine the outcome of an earlier request with the same key.
    if (isRefusal(error)) storeRequest(draftKey, repeatedRequest);
    throw error;
  }
}
