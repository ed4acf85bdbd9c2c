import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Post } from '@/lib/api/generated';
import { getPostOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { findCachedPost } from '@/lib/posts/post-cache';
import { updateCachedEntity } from '@/lib/query/cache-updates';

const PROCESSING_POLL_INTERVAL_MS = 2000;

/** Loads a post, starting from a list's cached copy. Polls while its video is processed, and updates the lists. */
export function usePostQuery(postId: string): UseQueryResult<Post> {
  // Read once, because initial data that arrives later would replace a 404.
  const cachedPost = useMemo(() => findCachedPost(postId), [postId]);
  const postQuery = useQuery({
    ...getPostOptions({ path: { postId } }),
    initialData: cachedPost,
    initialDataUpdatedAt: 0,
    refetchInterval: ({ state }) =>
      state.data?.status === 'uploading' && !state.error ? PROCESSING_POLL_INTERVAL_MS : false,
  });
  const fetchedPost = postQuery.isSuccess && postQuery.isFetchedAfterMount ? postQuery.data : undefined;

  useEffect(() => {
    if (fetchedPost) updateCachedEntity<Post>(fetchedPost.id, fetchedPost);
  }, [fetchedPost]);

  return postQuery;
}
