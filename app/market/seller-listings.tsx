import { FlatList, View } from 'react-native';

import { hasQueryFailed } from '@/components/query-error-state';
import { Banner } from '@/components/ui/banner';
import { SectionHeader } from '@/components/ui/section';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCurrentUser } from '@/hooks/use-current-user';
import { flattenPages } from '@/lib/query/pagination';

import { ListingCard } from './listing-card';
import { useListingsQuery } from './listing-queries';

/** A profile's row of live listings, with its own gutter. Most users sell nothing, so it is absent until it has one. */
export function SellerListings({ sellerId }: { sellerId: string }) {
  const navigation = useAppNavigation();
  const isOwnProfile = useCurrentUser().id === sellerId;
  const listingsQuery = useListingsQuery({ sellerId });
  const listings = flattenPages(listingsQuery.data);

  if (!listingsQuery.data && hasQueryFailed(listingsQuery)) {
    const action = { label: 'Retry', onPress: () => void listingsQuery.refetch() };
    return <Banner tone="muted" message="Couldn't load listings." action={action} className="mx-4" />;
  }
  if (listings.length === 0) return null;

  const manageAction = { label: 'Manage', onPress: () => navigation.navigate('MyListings') };
  return (
    <View className="gap-1">
      <SectionHeader title="Listings" action={isOwnProfile ? manageAction : undefined} className="px-4" />
      <FlatList
        horizontal
        data={listings}
        renderItem={({ item }) => <ListingCard listing={item} className="w-40" />}
        onEndReached={() => void listingsQuery.fetchNextPage({ cancelRefetch: false })}
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-3 px-4"
      />
    </View>
  );
}
