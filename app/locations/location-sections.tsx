import { View } from 'react-native';

import { Note } from '@/components/ui/banner';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCurrentUser } from '@/hooks/use-current-user';
import type { Location, LocationAmenity } from '@/lib/api/generated';

import { AMENITIES, formatArea } from './location-labels';
import { PointMap } from './map/point-map';

export function AmenitiesSection({ amenities }: { amenities: LocationAmenity[] }) {
  if (amenities.length === 0) return null;
  return (
    <View className="gap-1">
      <SectionHeader title="Amenities" />
      <View className="flex-row flex-wrap">
        {amenities.map((amenity) => (
          <View key={amenity} className="w-1/2 flex-row items-center gap-2.5 py-2 pr-2">
            <Icon name={AMENITIES[amenity].icon} />
            <Text className="flex-1">{AMENITIES[amenity].label}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function HouseRulesSection({ houseRules }: { houseRules: string }) {
  if (!houseRules) return null;
  return (
    <View className="gap-2">
      <SectionHeader title="House rules" />
      <Text selectable>{houseRules}</Text>
    </View>
  );
}

/** The exact address for those whom the server sends it to, and otherwise the approximate area. */
export function AreaSection({ location }: { location: Location }) {
  const { exactAddress } = location;
  const isOwner = useCurrentUser().id === location.ownerId;
  return (
    <View className="gap-2">
      <SectionHeader title="Where you'll shoot" />
      <PointMap point={exactAddress ?? location} isExact={exactAddress !== null} />
      <Text weight="semibold" selectable>
        {exactAddress?.address ?? formatArea(location)}
      </Text>
      {isOwner && (
        <Note
          icon="eye-off-outline"
          message="Others see only the area until they've paid and can no longer cancel for free."
        />
      )}
      {!exactAddress && (
        <Note
          icon="lock-closed-outline"
          message="You get the exact address after paying, from 72 hours before the shoot."
        />
      )}
    </View>
  );
}
