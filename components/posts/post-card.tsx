import { memo } from 'react';
import { View } from 'react-native';

import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Post } from '@/lib/api/generated';

import { PostActions } from './post-actions';
import { PostCaption } from './post-caption';
import { PostGroupLink, PostHeader } from './post-header';
import { PostMedia } from './post-media';
import { PostPoll } from './post-poll';

const COLLAPSED_CAPTION_LENGTH = 140;
const COLLAPSED_TEXT_POST_LENGTH = 500;

type PostCardProps = {
  post: Post;
  isPromoted?: boolean;
  /** Set it on the group's own screen. */
  isGroupHidden?: boolean;
  /** Shows the whole caption. */
  isExpanded?: boolean;
  /** Replaces opening the post's detail screen. */
  onCommentPress?: () => void;
  onDeleted?: () => void;
};

/** A full-width post. It is memoized, so a change to one post of a list renders one card. */
export const PostCard = memo(function PostCard({
  post,
  isPromoted = false,
  isGroupHidden = false,
  isExpanded = false,
  onCommentPress,
  onDeleted,
}: PostCardProps) {
  const navigation = useAppNavigation();
  const openDetail = (): void => navigation.push('PostDetail', { postId: post.id });
  const hasMedia = post.media.length > 0;
  const isPublished = post.status === 'published';

  return (
    <View testID={`post-${post.id}`} className="border-y border-border bg-surface">
      {post.group && !isGroupHidden && <PostGroupLink group={post.group} />}
      <PostHeader post={post} isPromoted={isPromoted} onDeleted={onDeleted} />
      {hasMedia ? (
        <PostMedia post={post} />
      ) : (
        <PostCaption
          post={post}
          variant="cardTitle"
          weight="regular"
          collapsedLength={isExpanded ? undefined : COLLAPSED_TEXT_POST_LENGTH}
          className="px-4 pt-0.5"
        />
      )}
      {post.poll && <PostPoll key={post.id} post={post} poll={post.poll} />}
      {isPublished && <PostActions post={post} onCommentPress={onCommentPress ?? openDetail} />}
      {hasMedia && (
        <PostCaption
          post={post}
          collapsedLength={isExpanded ? undefined : COLLAPSED_CAPTION_LENGTH}
          className={isPublished ? '-mt-0.5 px-4 pb-3.5' : 'px-4 py-3.5'}
        />
      )}
    </View>
  );
});

/** Lets a list recycle each card for a post with the same layout. */
export function getPostLayout(post: Post): string {
  return post.poll ? 'poll' : (post.media[0]?.kind ?? 'text');
}
