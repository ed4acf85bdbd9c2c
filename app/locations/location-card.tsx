import { View } from 'react-native';

import { ItemPrice } from '@/components/catalog/price';
import { OverlayBadge } from '@/components/ui/badge';
import { Note } from '@/components/ui/banner';
import { Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { Rating } from '@/components/ui/rating';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useProjectLink } from '@/hooks/use-project-link';
import type { LocationSummary } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/counts';
import type { DateRange } from '@/lib/format/dates';

import { describeLocation, formatArea } from './location-labels';

export const LOCATION_ASPECT_RATIO = 5 / 3;

type LocationCardProps = {
  location: LocationSummary;
  /** The searched dates, which the detail screen starts with. */
  dates?: DateRange | null;
  className?: string;
};

export function LocationCard({ location, dates, className }: LocationCardProps) {
  const navigation = useAppNavigation();
  const projectLink = useProjectLink();
  const { distanceKm, matchedTerms } = location;
  return (
    <Pressable
      testID="location-card"
      onPress={() => navigation.push('LocationDetail', { locationId: location.id, ...dates, ...projectLink })}
      className={className}
    >
      <Photo
        photo={location.coverPhoto}
        variant="card"
        aspectRatio={LOCATION_ASPECT_RATIO}
        className="rounded-card"
      >
        {location.status === 'live' && (
          <OverlayBadge label="Verified" icon="shield-checkmark" className="absolute left-2 top-2" />
        )}
        {distanceKm !== null && (
          <OverlayBadge
            label={`${formatCount(Math.max(1, Math.round(distanceKm)))} km`}
            className="absolute right-2 top-2"
          />
        )}
      </Photo>
      <View className="gap-0.5 pb-1 pt-2">
        <View className="flex-row items-center gap-3">
          <Text weight="semibold" numberOfLines={2} className="flex-1">
            {location.title}
          </Text>
          <Rating average={location.ratingAvg} count={location.ratingCount} tone="default" />
        </View>
        <Text variant="secondary" tone="muted" numberOfLines={1}>
          {describeLocation(location, formatArea(location))}
        </Text>
        <ItemPrice item={location} />
        {matchedTerms.length > 0 && (
          <Note icon="checkmark-circle" tone="success" message={`Matches ${matchedTerms.join(', ')}`} />
        )}
      </View>
    </Pressable>
  );
}
