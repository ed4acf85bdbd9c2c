import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { CatalogDetail, ItemQueryView } from '@/components/catalog/catalog-detail';
import { VerifiedPill } from '@/components/catalog/catalog-status';
import { OrderBar } from '@/components/catalog/order-bar';
import { OrderCards } from '@/components/catalog/order-cards';
import { OwnerRow } from '@/components/catalog/owner-row';
import { ItemPrice } from '@/components/catalog/price';
import { useOrderDraft } from '@/components/catalog/use-order-draft';
import { ItemReviews, useItemReviewsQuery } from '@/components/reviews/item-reviews';
import { TagList } from '@/components/ui/badge';
import { Rating } from '@/components/ui/rating';
import { Text } from '@/components/ui/text';
import type { ListingDetail, ListingMode } from '@/lib/api/generated';
import { getListingOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { DateRange } from '@/lib/format/dates';
import { invalidateOperations } from '@/lib/query/cache-updates';

import { listTermLabels } from './listing-labels';
import { useListingControls } from './listing-queries';

const ORDER_LABELS: Record<ListingMode, string> = { sale: 'Buy', rent: 'Rent', service: 'Book' };

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>) {
  const { listingId, ...initialDates } = route.params;
  const listingQuery = useQuery(getListingOptions({ path: { listingId } }));
  // Starts loading the reviews, which would otherwise wait for the listing.
  useItemReviewsQuery(listingId);
  return (
    <ItemQueryView query={listingQuery} notFoundTitle="This listing isn't available">
      {(listing) => <ListingContent key={listing.id} listing={listing} initialDates={initialDates} />}
    </ItemQueryView>
  );
}

function ListingContent({
  listing,
  initialDates,
}: {
  listing: ListingDetail;
  initialDates: Partial<DateRange>;
}) {
  const draft = useOrderDraft(listing, initialDates);
  const controls = useListingControls(listing.id);
  const isSoldOut = listing.quantity === 0;

  return (
    <CatalogDetail
      item={listing}
      ownerControls={controls}
      onRefresh={() => invalidateOperations('getListing', 'getCatalogQuote', 'listItemReviews')}
      summary={
        <>
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <ItemPrice item={listing} variant="header" />
            <Rating average={listing.ratingAvg} count={listing.ratingCount} isVerbose detail={listing.city} />
          </View>
          <TagList labels={listTermLabels(listing)} className="pt-1">
            <VerifiedPill status={listing.status} />
          </TagList>
        </>
      }
      footer={
        <OrderBar
          draft={draft}
          label={isSoldOut ? 'Sold out' : ORDER_LABELS[listing.mode]}
          isDisabled={isSoldOut}
          onEdit={controls.onEdit}
        />
      }
    >
      {listing.description ? <Text selectable>{listing.description}</Text> : null}
      <OwnerRow item={listing} roleLabel="Seller" />
      <OrderCards draft={draft} />
      <ItemReviews item={listing} />
    </CatalogDetail>
  );
}
