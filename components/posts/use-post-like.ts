import { useSyncExternalStore } from 'react';

import { showErrorToast } from '@/components/error-toast';
import { playHaptic } from '@/components/ui/haptics';
import { likePost, type Post, unlikePost } from '@/lib/api/generated';
import { invalidateOperations, updateCachedEntity } from '@/lib/query/cache-updates';
import { queryClient } from '@/lib/query/query-client';

type PostLike = {
  isLiked: boolean;
  likeCount: number;
  toggleLike: () => void;
};

const mutationCache = queryClient.getMutationCache();

function subscribeToMutations(onChange: () => void): () => void {
  return mutationCache.subscribe(onChange);
}

/**
 * The user's latest choice that has not failed takes precedence over `post`, because a list response that
 * was requested before the like can arrive after it.
 */
function getIsLiked(post: Post): boolean {
  const mutations = mutationCache.findAll({ mutationKey: ['setPostLiked', post.id] });
  const choices = mutations
    .filter(({ state }) => state.status !== 'error')
    .map(({ state }) => state.variables);
  return Boolean(choices.at(-1) ?? post.isLiked);
}

function getLikeCount(post: Post, isLiked: boolean): number {
  return post.likeCount + Number(isLiked) - Number(post.isLiked);
}

/** Likes or unlikes `post` optimistically. The mutation scope sends one post's requests in order. */
export function setPostLiked(post: Post, isLiked: boolean): void {
  if (isLiked === getIsLiked(post)) return;
  if (isLiked) playHaptic();
  const mutation = mutationCache.build(queryClient, {
    mutationKey: ['setPostLiked', post.id],
    scope: { id: `setPostLiked:${post.id}` },
    mutationFn: async (shouldLike: boolean) => {
      await (shouldLike ? likePost : unlikePost)({ path: { postId: post.id } });
    },
    onSuccess: () => {
      updateCachedEntity<Post>(post.id, { isLiked, likeCount: getLikeCount(post, isLiked) });
      void invalidateOperations('listPostLikers');
    },
  });
  mutation.execute(isLiked).catch(showErrorToast);
}

export function usePostLike(post: Post): PostLike {
  const isLiked = useSyncExternalStore(subscribeToMutations, () => getIsLiked(post));
  return {
    isLiked,
    likeCount: getLikeCount(post, isLiked),
    toggleLike: () => setPostLiked(post, !getIsLiked(post)),
  };
}
