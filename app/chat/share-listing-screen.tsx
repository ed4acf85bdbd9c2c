import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { PaginatedList } from '@/components/paginated-list';
import { Chip, ChipRow } from '@/components/ui/chip';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState } from '@/components/ui/empty-state';
import { ListRow } from '@/components/ui/list-row';
import { Photo } from '@/components/ui/photo';
import { Screen } from '@/components/ui/screen';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrency } from '@/hooks/use-config';
import { useCurrentUser } from '@/hooks/use-current-user';
import { listListingsInfiniteOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import { enqueueMessage } from '@/lib/chat/message-queue';
import { cursorPagination } from '@/lib/query/pagination';

import { formatCardPrice } from './shared-subjects';

export function ShareListingScreen({ route }: ScreenProps<'ShareListing'>) {
  const { userId } = route.params;
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const currentUser = useCurrentUser();
  const [query, setQuery] = useState('');
  const [sellerId, setSellerId] = useState<string>();
  const listingsQuery = useInfiniteQuery({
    ...listListingsInfiniteOptions({ query: { query: query || undefined, sellerId } }),
    ...cursorPagination,
  });
  const sellerFilters = [
    { label: 'All listings', id: undefined },
    { label: 'Theirs', id: userId },
    { label: 'Mine', id: currentUser.id },
  ];

  function shareListing(subjectId: string): void {
    // A second tap can arrive while the screen is closing.
    if (!navigation.isFocused()) return;
    enqueueMessage(userId, { sharedSubject: { subjectType: 'listing', subjectId } });
    navigation.goBack();
  }

  return (
    <Screen header="close" title="Share listing" resizesForKeyboard>
      <DebouncedSearchField
        label="Search listings"
        query={query}
        onQueryChange={setQuery}
        className="mx-4 mb-2"
      />
      <ChipRow className="pb-1">
        {sellerFilters.map(({ label, id }) => (
          <Chip
            key={label}
            label={label}
            role="radio"
            isSelected={sellerId === id}
            onPress={() => setSellerId(id)}
          />
        ))}
      </ChipRow>
      <PaginatedList
        query={listingsQuery}
        renderItem={(listing) => (
          <ListRow
            title={listing.title}
            subtitle={`${formatCardPrice(listing.priceMinor, listing.ratePerDayMinor !== null, currency)} · ${listing.city}`}
            leading={<Photo photo={listing.coverPhoto} className="h-14 w-14 rounded-input" />}
            hasChevron={false}
            onPress={() => shareListing(listing.id)}
          />
        )}
        skeleton={<SkeletonRows />}
        emptyState={
          <EmptyState artwork="market" title="No listings found" message="Try another search or filter." />
        }
      />
    </Screen>
  );
}
