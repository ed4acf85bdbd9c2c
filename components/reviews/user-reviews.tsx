import { useInfiniteQuery } from '@tanstack/react-query';

import { listUserReviewsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { ReviewList, type ReviewListProps } from './review-list';

type UserReviewsProps = Pick<ReviewListProps, 'header' | 'onRefresh'> & { userId: string };

/** The reviews that a user received as a seller or a buyer. */
export function UserReviews({ userId, ...listProps }: UserReviewsProps) {
  const reviewsQuery = useInfiniteQuery({
    ...listUserReviewsInfiniteOptions({ path: { userId } }),
    ...cursorPagination,
  });
  return <ReviewList query={reviewsQuery} showsOrder {...listProps} />;
}
