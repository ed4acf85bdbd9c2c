import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { OwnedItemRow, StatusChips } from '@/components/catalog/owned-item-row';
import { PaginatedList } from '@/components/paginated-list';
import { Card } from '@/components/ui/card';
import { CountBadge } from '@/components/ui/count-badge';
import { EmptyState, type EmptyStateProps } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SkeletonThumbnailCards } from '@/components/ui/skeleton';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { CatalogStatus, LocationSummary } from '@/lib/api/generated';
import {
  getOrderCountsOptions,
  listOwnLocationsInfiniteOptions,
} from '@/lib/api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '@/lib/query/cache-updates';
import { cursorPagination } from '@/lib/query/pagination';

import { useLocationControls } from './location-queries';

function OwnedLocationRow({ location }: { location: LocationSummary }) {
  const navigation = useAppNavigation();
  const controls = useLocationControls(location.id);
  const openDetail = (): void => navigation.navigate('LocationDetail', { locationId: location.id });
  return (
    <OwnedItemRow
      item={location}
      detail={location.area || location.city}
      onPress={openDetail}
      {...controls}
    />
  );
}

function BookingRequestsLink() {
  const navigation = useAppNavigation();
  const requestCount = useQuery(getOrderCountsOptions()).data?.bookingRequestCount ?? 0;
  return (
    <Card isPadded={false} className="mx-4 mb-1">
      <ListRow
        icon="calendar-outline"
        title="Booking requests"
        subtitle={requestCount > 0 ? `${requestCount} waiting for your answer` : 'Requests and your calendar'}
        trailing={requestCount > 0 && <CountBadge count={requestCount} />}
        onPress={() => navigation.navigate('BookingRequests')}
      />
    </Card>
  );
}

export function MyLocationsScreen() {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<CatalogStatus>();
  const locationsQuery = useInfiniteQuery({
    ...listOwnLocationsInfiniteOptions({ query: { status } }),
    ...cursorPagination,
    meta: { persist: true },
  });
  const openEditor = (): void => navigation.navigate('LocationEditor');

  const emptyState: EmptyStateProps = status
    ? {
        icon: 'location-outline',
        title: 'No locations with this status',
        action: { label: 'Show all', onPress: () => setStatus(undefined) },
      }
    : {
        artwork: 'location',
        title: 'Earn by hosting shoots',
        message: 'Homes, studios, warehouses and land all get booked. You choose the rate and the dates.',
        action: { label: 'List your space', onPress: openEditor },
      };

  return (
    <Screen
      title="My locations"
      actions={<IconButton icon="add" accessibilityLabel="New location" onPress={openEditor} />}
    >
      <BookingRequestsLink />
      <StatusChips value={status} onChange={setStatus} />
      <PaginatedList
        query={locationsQuery}
        onRefresh={() => invalidateOperations('getOrderCounts')}
        gutter={16}
        gap={12}
        renderItem={(location) => <OwnedLocationRow location={location} />}
        skeleton={<SkeletonThumbnailCards />}
        emptyState={<EmptyState {...emptyState} />}
      />
    </Screen>
  );
}
