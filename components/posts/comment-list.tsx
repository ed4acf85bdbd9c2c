import { useInfiniteQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import { PaginatedList, type PaginatedQuery } from '@/components/paginated-list';
import { EmptyState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import type { Comment } from '@/lib/api/generated';
import { listCommentsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { CommentRow } from './comment-row';

type CommentListProps = Pick<
  ComponentProps<typeof PaginatedList<Comment>>,
  'header' | 'onRefresh' | 'listRef'
> & {
  postId: string;
};

export function useCommentsQuery(postId: string): PaginatedQuery<Comment> {
  return useInfiniteQuery({ ...listCommentsInfiniteOptions({ path: { postId } }), ...cursorPagination });
}

export function CommentList({ postId, ...listProps }: CommentListProps) {
  const commentsQuery = useCommentsQuery(postId);
  return (
    <PaginatedList
      query={commentsQuery}
      renderItem={(comment) => <CommentRow comment={comment} />}
      skeleton={<SkeletonRows count={3} />}
      emptyState={<EmptyState title="No comments yet" message="Start the conversation." />}
      {...listProps}
    />
  );
}
