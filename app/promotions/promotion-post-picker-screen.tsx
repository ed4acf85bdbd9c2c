import { useInfiniteQuery } from '@tanstack/react-query';

import { PaginatedList } from '@/components/paginated-list';
import { PostGridSkeleton } from '@/components/posts/post-skeleton';
import { PostTile } from '@/components/posts/post-tile';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import { listUserPostsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { isPublicPost } from '@/lib/posts/post-rules';
import { cursorPagination } from '@/lib/query/pagination';

export function PromotionPostPickerScreen() {
  const navigation = useAppNavigation();
  const postsQuery = useInfiniteQuery({
    ...listUserPostsInfiniteOptions({ path: { userId: useCurrentUser().id } }),
    ...cursorPagination,
  });
  const { data } = postsQuery;
  const promotablePosts = data && {
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: page.items.filter(isPublicPost) })),
  };

  return (
    <Screen title="Choose a post">
      <PaginatedList
        query={{ ...postsQuery, data: promotablePosts }}
        columnCount={3}
        gap={2}
        renderItem={(post) => (
          <PostTile post={post} onPress={() => navigation.navigate('Promote', { postId: post.id })} />
        )}
        skeleton={<PostGridSkeleton />}
        emptyState={
          <EmptyState
            artwork="feed"
            title="Nothing to promote yet"
            message="Publish a post or a reel first."
            action={{ label: 'Create a post', onPress: () => navigation.navigate('PostComposer') }}
          />
        }
      />
    </Screen>
  );
}
