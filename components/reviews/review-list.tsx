import type { InfiniteData } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PaginatedList, type PaginatedQuery } from '@/components/paginated-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Rating } from '@/components/ui/rating';
import { SkeletonCards } from '@/components/ui/skeleton';
import type { Review, ReviewPage } from '@/lib/api/generated';

import { ReviewCard } from './review-card';

export type ReviewListProps = {
  query: PaginatedQuery<Review> & { data: InfiniteData<ReviewPage> | undefined };
  showsOrder?: boolean;
  header?: ReactNode;
  onRefresh?: () => Promise<unknown>;
};

/** Every review, under the average. */
export function ReviewList({ query, showsOrder, header, onRefresh }: ReviewListProps) {
  const data: InfiniteData<ReviewPage> | undefined = query.data;
  const firstPage = data?.pages[0];
  return (
    <PaginatedList<Review>
      query={query}
      onRefresh={onRefresh}
      header={
        <>
          {header}
          {firstPage && firstPage.ratingCount > 0 && (
            <View className="px-4 pb-3 pt-1">
              <Rating
                average={firstPage.ratingAvg}
                count={firstPage.ratingCount}
                isVerbose
                variant="cardTitle"
                tone="default"
              />
            </View>
          )}
        </>
      }
      renderItem={(review) => <ReviewCard review={review} showsOrder={showsOrder} />}
      gutter={16}
      gap={12}
      skeleton={<SkeletonCards />}
      emptyState={
        <EmptyState
          icon="star-outline"
          title="No reviews yet"
          message="Reviews appear here after completed orders."
        />
      }
    />
  );
}
