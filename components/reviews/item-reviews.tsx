import { useInfiniteQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { hasQueryFailed } from '@/components/query-error-state';
import { Button } from '@/components/ui/button';
import { SectionHeader } from '@/components/ui/section';
import { SkeletonCards } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { CatalogSummary } from '@/lib/api/generated';
import { listItemReviewsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { pluralize } from '@/lib/format/counts';
import { cursorPagination, flattenPages } from '@/lib/query/pagination';

import { ReviewCard } from './review-card';
import type { ReviewListProps } from './review-list';

const PREVIEW_REVIEW_COUNT = 3;
const PREVIEW_LINE_COUNT = 4;

export function useItemReviewsQuery(itemId: string): ReviewListProps['query'] {
  return useInfiniteQuery({ ...listItemReviewsInfiniteOptions({ path: { itemId } }), ...cursorPagination });
}

type ItemReviewsProps = { item: Pick<CatalogSummary, 'id' | 'ratingCount'> };

function ReviewPreview({ item }: ItemReviewsProps) {
  const navigation = useAppNavigation();
  const reviewsQuery = useItemReviewsQuery(item.id);
  const reviews = flattenPages(reviewsQuery.data).slice(0, PREVIEW_REVIEW_COUNT);
  return (
    <View className="gap-3 pt-2">
      <SectionHeader title="Reviews" />
      {!reviewsQuery.data && !hasQueryFailed(reviewsQuery) && <SkeletonCards count={1} className="" />}
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} maxLineCount={PREVIEW_LINE_COUNT} />
      ))}
      <Button
        label={`Show ${pluralize(item.ratingCount, 'review')}`}
        variant="secondary"
        size="medium"
        onPress={() => navigation.push('ItemReviews', { itemId: item.id })}
      />
    </View>
  );
}

/** The newest reviews of a listing or location, with a link to all of them. */
export function ItemReviews({ item }: ItemReviewsProps) {
  return item.ratingCount > 0 ? <ReviewPreview item={item} /> : null;
}
