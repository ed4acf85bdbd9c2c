import type { Media, Post } from '@/lib/api/generated';

export const MAX_CAPTION_LENGTH = 2200;
export const MAX_COMMENT_LENGTH = 1000;

export function getPostVideo(post: Post): Media | undefined {
  return post.media.find((media) => media.kind === 'video');
}

/** Promotions, the portfolio and the demo reel take only posts that everyone can see. */
export function isPublicPost(post: Post): boolean {
  return post.status === 'published' && post.kind !== 'story' && !post.group?.isPrivate;
}
