import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';

import { ItemPrice } from '@/components/catalog/price';
import { hasQueryFailed } from '@/components/query-error-state';
import { Card } from '@/components/ui/card';
import { Photo } from '@/components/ui/photo';
import { Rating } from '@/components/ui/rating';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useProjectLink } from '@/hooks/use-project-link';
import type { LocationPin } from '@/lib/api/generated';
import { getLocationOptions } from '@/lib/api/generated/@tanstack/react-query.gen';
import type { DateRange } from '@/lib/format/dates';

import { describeLocation } from '../location-labels';

/** The selected pin. Its query also fills the cache for the detail screen that it opens. */
export function PinCard({ pin, dates }: { pin: LocationPin; dates: DateRange | null }) {
  const navigation = useAppNavigation();
  const projectLink = useProjectLink();
  const locationQuery = useQuery(getLocationOptions({ path: { locationId: pin.id } }));
  const location = locationQuery.data;
  return (
    <Card
      isPadded={false}
      testID="pin-card"
      onPress={() => navigation.push('LocationDetail', { locationId: pin.id, ...dates, ...projectLink })}
      className="flex-row items-center gap-3 p-2"
    >
      <Photo photo={location?.coverPhoto} variant="thumbnail" className="h-24 w-28 rounded-input" />
      <View className="flex-1 gap-0.5 pr-1">
        <Text weight="semibold" numberOfLines={2}>
          {pin.title}
        </Text>
        {location && (
          <Text variant="secondary" tone="muted" numberOfLines={2}>
            {describeLocation(location)}
          </Text>
        )}
        {!location && !hasQueryFailed(locationQuery) && <Skeleton className="my-1 w-32" />}
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <ItemPrice item={{ priceMinor: pin.priceMinor, ratePerDayMinor: pin.priceMinor }} />
          {location && <Rating average={location.ratingAvg} count={location.ratingCount} tone="default" />}
        </View>
      </View>
    </Card>
  );
}
