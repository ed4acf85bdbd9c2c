import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { getPost } from '@/lib/api/generated/sdk.gen';
import type { Post } from '@/lib/api/generated/types.gen';

import type { ApiUser } from './api-user';

const POLL_INTERVAL_MS = 50;
const RENDER_TIMEOUT_MS = 10 * 60 * 1000;

/** Waits until the server has rendered `author`'s post, and fails unless it is published. */
export async function waitForPublication({ client }: Pick<ApiUser, 'client'>, postId: string): Promise<Post> {
  const deadline = Date.now() + RENDER_TIMEOUT_MS;
  let post = (await getPost({ client, path: { postId } })).data;
  while (post.status === 'uploading' && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
    post = (await getPost({ client, path: { postId } })).data;
  }
  assert.equal(post.status, 'published', `The post is ${post.status}, with failureCode ${post.failureCode}`);
  return post;
}
