import { useInfiniteQuery } from '@tanstack/react-query';

import { PaginatedList } from '@/components/paginated-list';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SkeletonThumbnailCards } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { listPromotionsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { pluralize } from '@/lib/format/counts';
import { cursorPagination } from '@/lib/query/pagination';

import { PromotionSummary, SpendProgress } from './promotion-parts';

export function PromotionsScreen() {
  const navigation = useAppNavigation();
  const promotionsQuery = useInfiniteQuery({
    ...listPromotionsInfiniteOptions(),
    ...cursorPagination,
    staleTime: 0,
    meta: { persist: true },
  });
  const choosePost = (): void => navigation.navigate('PromotionPostPicker');

  return (
    <Screen
      title="Promotions"
      actions={<IconButton icon="add" accessibilityLabel="New promotion" onPress={choosePost} />}
    >
      <PaginatedList
        query={promotionsQuery}
        renderItem={(promotion) => (
          <Card
            onPress={() => navigation.navigate('PromotionDetail', { promotionId: promotion.id })}
            className="gap-3"
          >
            <PromotionSummary promotion={promotion} />
            <SpendProgress
              promotion={promotion}
              detail={pluralize(promotion.impressionCount, 'impression')}
            />
          </Card>
        )}
        gutter={16}
        gap={12}
        skeleton={<SkeletonThumbnailCards />}
        emptyState={
          <EmptyState
            artwork="feed"
            title="Get your work seen"
            message="Show a post to people who don't follow you yet. You only pay when it's on their screen."
            action={{ label: 'Promote a post', onPress: choosePost }}
          />
        }
      />
    </Screen>
  );
}
