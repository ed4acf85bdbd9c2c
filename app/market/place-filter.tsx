import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { CityField } from '@/components/form/city-field';
import { showPermissionPrompt } from '@/components/permission-prompt';
import { Chip, ChipWrap } from '@/components/ui/chip';
import { showToast } from '@/components/ui/toast';
import { PermissionDeniedError } from '@/lib/device/errors';
import { getServices } from '@/lib/services';

import { CITY_ONLY, type ListingFilters, NO_FILTERS, type SearchOrigin } from './listing-filters';

const RADII_KM = [10, 50, 250];

type Place = Pick<ListingFilters, 'origin' | 'radiusKm'>;

/** Rounds to about a kilometre: listings are placed by city, so the server needs no exact position. */
async function getDeviceOrigin(): Promise<SearchOrigin> {
  const { lat, lng } = await getServices().deviceLocation.getCurrentPosition();
  return { name: 'Your location', latitude: Number(lat.toFixed(2)), longitude: Number(lng.toFixed(2)) };
}

function showPositionError(error: unknown): void {
  if (error instanceof PermissionDeniedError) void showPermissionPrompt('location');
  else showToast("Couldn't find your location. Choose a city instead.", { tone: 'danger' });
}

export function PlaceFilter({ value, onChange }: { value: Place; onChange: (place: Place) => void }) {
  const { origin, radiusKm } = value;
  const positionMutation = useMutation({
    mutationFn: getDeviceOrigin,
    onSuccess: (deviceOrigin) => onChange({ origin: deviceOrigin, radiusKm: NO_FILTERS.radiusKm }),
    onError: showPositionError,
  });
  const radiiKm = origin?.id === undefined ? RADII_KM : [CITY_ONLY, ...RADII_KM];

  return (
    <View className="gap-1">
      <CityField
        label="Where"
        placeholder="Anywhere"
        value={origin}
        onChange={(city) => onChange({ origin: city, radiusKm })}
        onClear={() => onChange({ origin: null, radiusKm })}
      />
      <ChipWrap>
        {origin ? (
          radiiKm.map((optionKm) => (
            <Chip
              key={optionKm}
              role="radio"
              label={optionKm === CITY_ONLY ? 'This city' : `${optionKm} km`}
              isSelected={optionKm === radiusKm}
              onPress={() => onChange({ origin, radiusKm: optionKm })}
            />
          ))
        ) : (
          <Chip
            label={positionMutation.isPending ? 'Finding you…' : 'Near me'}
            icon="navigate-outline"
            isDisabled={positionMutation.isPending}
            onPress={() => positionMutation.mutate()}
          />
        )}
      </ChipWrap>
    </View>
  );
}
