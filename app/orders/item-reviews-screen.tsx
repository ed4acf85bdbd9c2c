import type { ScreenProps } from '@/app/navigation/routes';
import { useItemReviewsQuery } from '@/components/reviews/item-reviews';
import { ReviewList } from '@/components/reviews/review-list';
import { Screen } from '@/components/ui/screen';

export function ItemReviewsScreen({ route }: ScreenProps<'ItemReviews'>) {
  return (
    <Screen title="Reviews">
      <ReviewList query={useItemReviewsQuery(route.params.itemId)} />
    </Screen>
  );
}
