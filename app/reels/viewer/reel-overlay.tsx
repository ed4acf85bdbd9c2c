import type { InfiniteData } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { FollowButton } from '@/components/people/follow-button';
import { PostCaption } from '@/components/posts/post-caption';
import { usePostLike } from '@/components/posts/use-post-like';
import { usePostMenu } from '@/components/posts/use-post-menu';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable, type PressableProps } from '@/components/ui/pressable';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { AuthorLink } from '@/components/video/author-link';
import type { Tone } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { Post } from '@/lib/api/generated';
import { listReelsInfiniteQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import { formatCompactCount, pluralize } from '@/lib/format/counts';
import { updateCachedEntity } from '@/lib/query/cache-updates';
import { flattenPages, type Page } from '@/lib/query/pagination';
import { queryClient } from '@/lib/query/query-client';

const COLLAPSED_CAPTION_LENGTH = 80;

/** Each of an author's reels carries its own copy of the follow state. */
function showFollowState(post: Post, isAuthorFollowed: boolean): void {
  const reels = flattenPages(queryClient.getQueryData<InfiniteData<Page<Post>>>(listReelsInfiniteQueryKey()));
  for (const { id, author } of [post, ...reels]) {
    if (author.id === post.author.id) updateCachedEntity<Post>(id, { isAuthorFollowed });
  }
}

export function ReelByline({ post }: { post: Post }) {
  // The button stays after a follow, so that a mistaken tap can be undone.
  const [wasFollowed] = useState(post.isAuthorFollowed);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-3">
        <AuthorLink author={post.author} />
        {!(wasFollowed && post.isAuthorFollowed) && (
          <FollowButton
            user={{ ...post.author, isFollowing: post.isAuthorFollowed }}
            variant="onPhoto"
            onChange={(isFollowing) => showFollowState(post, isFollowing)}
            className=""
          />
        )}
      </View>
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} className="max-h-60">
        <PostCaption post={post} tone="onPhoto" collapsedLength={COLLAPSED_CAPTION_LENGTH} />
      </ScrollView>
    </View>
  );
}

type ReelActionProps = PressableProps & { icon: IconName; tone?: Tone; caption?: string };

function ReelAction({ icon, tone = 'onPhoto', caption, ...props }: ReelActionProps) {
  return (
    <Pressable {...props} className="min-h-11 w-14 items-center justify-center gap-0.5">
      <Icon name={icon} size={28} tone={tone} />
      {caption !== undefined && (
        <Text variant="caption" weight="semibold" tone="onPhoto" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {caption}
        </Text>
      )}
    </Pressable>
  );
}

type ReelActionsProps = { post: Post; onCommentPress: () => void; onDeleted: () => void };

export function ReelActions({ post, onCommentPress, onDeleted }: ReelActionsProps) {
  const navigation = useAppNavigation();
  const { isLiked, likeCount, toggleLike } = usePostLike(post);
  const showMenu = usePostMenu(post, onDeleted);
  return (
    <View className="gap-4">
      <ReelAction
        icon={isLiked ? 'heart' : 'heart-outline'}
        tone={isLiked ? 'danger' : 'onPhoto'}
        caption={formatCompactCount(likeCount)}
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${pluralize(likeCount, 'like')}`}
        onPress={toggleLike}
      />
      <ReelAction
        icon="chatbubble-outline"
        caption={formatCompactCount(post.commentCount)}
        aria-label={`Comment, ${pluralize(post.commentCount, 'comment')}`}
        onPress={onCommentPress}
      />
      <ReelAction
        icon="paper-plane-outline"
        caption="Share"
        aria-label="Share"
        onPress={() => navigation.navigate('Share', { subjectType: 'post', subjectId: post.id })}
      />
      <ReelAction icon="ellipsis-horizontal" aria-label="Reel options" onPress={showMenu} />
    </View>
  );
}
