import { cancelPostRequest } from '@/lib/api/generated';
import { removeCachedEntity } from '@/lib/query/cache-updates';

/** Deletes the post that the request with `idempotencyKey` created, or makes the server refuse that request. */
export async function cancelPublishRequest(idempotencyKey: string): Promise<void> {
  const { data } = await cancelPostRequest({ body: { idempotencyKey } });
  if (data.deletedPostId) removeCachedEntity(data.deletedPostId);
}
