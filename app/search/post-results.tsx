import { useInfiniteQuery } from '@tanstack/react-query';

import { PostList } from '@/components/posts/post-list';
import { EmptyState } from '@/components/ui/empty-state';
import { searchPostsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

export function PostResults({ query }: { query: string }) {
  const postsQuery = useInfiniteQuery({
    ...searchPostsInfiniteOptions({ query: { query } }),
    ...cursorPagination,
    enabled: query !== '',
  });
  if (query === '') {
    return (
      <EmptyState artwork="search" title="Search posts and reels" message="Type a few words, or a #tag." />
    );
  }
  return (
    <PostList
      // A new search starts at the top.
      key={query}
      query={postsQuery}
      emptyState={
        <EmptyState artwork="search" title="No posts found" message="Try fewer words, or a #tag." />
      }
    />
  );
}
