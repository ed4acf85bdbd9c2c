import { View } from 'react-native';

import { ItemPrice } from '@/components/catalog/price';
import { OverlayBadge } from '@/components/ui/badge';
import { Photo } from '@/components/ui/photo';
import { Pressable } from '@/components/ui/pressable';
import { Rating } from '@/components/ui/rating';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useProjectLink } from '@/hooks/use-project-link';
import type { ListingSummary } from '@/lib/api/generated';
import { formatCount } from '@/lib/format/counts';
import type { DateRange } from '@/lib/format/dates';

import { MODE_LABELS } from './listing-labels';

export const CARD_ASPECT_RATIO = 1.15;

type ListingCardProps = {
  listing: ListingSummary;
  /** The searched dates, which the detail screen starts with. */
  dates?: DateRange | null;
  className?: string;
};

function describePlace({ isRemote, city, distanceKm }: ListingSummary): string {
  if (isRemote) return 'Remote';
  return distanceKm !== null && distanceKm >= 1
    ? `${formatCount(Math.round(distanceKm))} km · ${city}`
    : city;
}

export function ListingCard({ listing, dates, className }: ListingCardProps) {
  const navigation = useAppNavigation();
  const projectLink = useProjectLink();
  const place = describePlace(listing);
  return (
    <Pressable
      onPress={() => navigation.push('ListingDetail', { listingId: listing.id, ...dates, ...projectLink })}
      className={className}
    >
      <Photo photo={listing.coverPhoto} aspectRatio={CARD_ASPECT_RATIO} className="rounded-card">
        <OverlayBadge label={MODE_LABELS[listing.mode]} className="absolute left-2 top-2" />
      </Photo>
      <View className="pb-1 pt-2">
        <Text variant="label" numberOfLines={1}>
          {listing.title}
        </Text>
        <ItemPrice item={listing} />
        {/* Rating shows "New" without reviews, which here would read as the item's condition. */}
        {listing.ratingCount > 0 ? (
          <Rating variant="caption" average={listing.ratingAvg} count={listing.ratingCount} detail={place} />
        ) : (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {place}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
