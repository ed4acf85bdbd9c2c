import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { OfflineBanner } from '@/components/offline-banner';
import { CommentInput } from '@/components/posts/comment-input';
import { CommentList, useCommentsQuery } from '@/components/posts/comment-list';
import { PostCard } from '@/components/posts/post-card';
import { PostSkeleton } from '@/components/posts/post-skeleton';
import { usePostLike } from '@/components/posts/use-post-like';
import { usePostQuery } from '@/components/posts/use-post-query';
import { QueryView } from '@/components/query-view';
import { ActionBar, Screen, ScrollBody } from '@/components/ui/screen';
import { useGoBack } from '@/components/ui/screen-header';
import { SectionHeader } from '@/components/ui/section';
import type { TextInputHandle } from '@/components/ui/text-input';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { hasErrorStatus } from '@/lib/api/api-error';
import type { Comment, Post } from '@/lib/api/generated';
import { pluralize } from '@/lib/format/counts';

const COMMENTS_HEADER_HEIGHT = 56;

function CommentsHeader({ post }: { post: Post }) {
  const navigation = useAppNavigation();
  const { likeCount } = usePostLike(post);
  const likersAction = {
    label: pluralize(likeCount, 'like'),
    onPress: () => navigation.push('PostLikers', { postId: post.id }),
  };
  return (
    <SectionHeader
      title="Comments"
      action={likeCount > 0 ? likersAction : undefined}
      className="min-h-14 px-4"
    />
  );
}

/** Chat cards, mentions and links name a story by its post id, and lead here. */
function StoryRedirect({ story: { id, author } }: { story: Post }) {
  const navigation = useAppNavigation();
  useEffect(() => {
    navigation.replace('StoryViewer', { userId: author.id, storyId: id });
  }, [navigation, author.id, id]);
  return <PostSkeleton count={1} />;
}

export function PostDetailScreen({ route }: ScreenProps<'PostDetail'>) {
  const { postId } = route.params;
  const goBack = useGoBack();
  const postQuery = usePostQuery(postId);
  // Starts loading the comments, which would otherwise wait for the post.
  useCommentsQuery(postId);
  const inputRef = useRef<TextInputHandle>(null);
  const listRef = useRef<FlashListRef<Comment>>(null);
  const headerHeightRef = useRef(0);
  const canComment = postQuery.data?.status === 'published' && !hasErrorStatus(postQuery.error, 404);

  function scrollToComments(): void {
    listRef.current?.scrollToOffset({
      offset: headerHeightRef.current - COMMENTS_HEADER_HEIGHT,
      animated: true,
    });
  }

  function renderPost(post: Post) {
    if (post.kind === 'story' && post.status === 'published') return <StoryRedirect story={post} />;
    const card = (
      <PostCard post={post} isExpanded onCommentPress={() => inputRef.current?.focus()} onDeleted={goBack} />
    );
    if (!canComment) return <ScrollBody className="">{card}</ScrollBody>;
    return (
      <CommentList
        postId={postId}
        listRef={listRef}
        onRefresh={postQuery.refetch}
        header={
          <View onLayout={({ nativeEvent }) => (headerHeightRef.current = nativeEvent.layout.height)}>
            {card}
            <CommentsHeader post={post} />
          </View>
        }
      />
    );
  }

  return (
    <Screen
      title={postQuery.data?.kind === 'reel' ? 'Reel' : 'Post'}
      resizesForKeyboard
      footer={
        canComment && (
          <ActionBar>
            <CommentInput key={postId} postId={postId} inputRef={inputRef} onCommented={scrollToComments} />
          </ActionBar>
        )
      }
    >
      <OfflineBanner />
      <QueryView
        query={postQuery}
        skeleton={<PostSkeleton count={1} />}
        notFoundTitle="This post isn't available"
      >
        {renderPost}
      </QueryView>
    </Screen>
  );
}
