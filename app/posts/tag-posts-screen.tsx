import { useInfiniteQuery } from '@tanstack/react-query';

import type { ScreenProps } from '@/app/navigation/routes';
import { PostList } from '@/components/posts/post-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { listTagPostsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

export function TagPostsScreen({ route }: ScreenProps<'TagPosts'>) {
  const { tag } = route.params;
  const navigation = useAppNavigation();
  const postsQuery = useInfiniteQuery({
    ...listTagPostsInfiniteOptions({ query: { tag } }),
    ...cursorPagination,
  });
  return (
    <Screen title={`#${tag}`}>
      <PostList
        query={postsQuery}
        emptyState={
          <EmptyState
            artwork="search"
            title="No posts with this tag yet"
            message={`Add #${tag} to a caption and your post will show here.`}
            action={{ label: 'Create a post', onPress: () => navigation.navigate('PostComposer') }}
          />
        }
      />
    </Screen>
  );
}
