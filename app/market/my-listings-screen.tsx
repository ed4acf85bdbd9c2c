import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { OwnedItemRow, StatusChips } from '@/components/catalog/owned-item-row';
import { PaginatedList } from '@/components/paginated-list';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SkeletonThumbnailCards } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { CatalogStatus, ListingSummary } from '@/lib/api/generated';
import { listOwnListingsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/lib/query/pagination';

import { describeOffer } from './listing-labels';
import { useListingControls } from './listing-queries';

function OwnedListingRow({ listing }: { listing: ListingSummary }) {
  const navigation = useAppNavigation();
  const controls = useListingControls(listing.id);
  return (
    <OwnedItemRow
      item={listing}
      detail={describeOffer(listing)}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      {...controls}
    />
  );
}

export function MyListingsScreen() {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<CatalogStatus>();
  const listingsQuery = useInfiniteQuery({
    ...listOwnListingsInfiniteOptions({ query: { status } }),
    ...cursorPagination,
    meta: { persist: true },
  });
  const openEditor = (): void => navigation.navigate('ListingEditor');

  return (
    <Screen
      title="My listings"
      actions={<IconButton icon="add" accessibilityLabel="New listing" onPress={openEditor} />}
    >
      <StatusChips value={status} onChange={setStatus} />
      <PaginatedList
        query={listingsQuery}
        gutter={16}
        gap={12}
        renderItem={(listing) => <OwnedListingRow listing={listing} />}
        skeleton={<SkeletonThumbnailCards />}
        emptyState={
          status ? (
            <EmptyState
              icon="pricetags-outline"
              title="No listings with this status"
              action={{ label: 'Show all', onPress: () => setStatus(undefined) }}
            />
          ) : (
            <EmptyState
              artwork="market"
              title="Earn from your gear and skills"
              message="Sell or rent out equipment, costumes and props, or offer a service."
              action={{ label: 'Create a listing', onPress: openEditor }}
            />
          )
        }
      />
    </Screen>
  );
}
