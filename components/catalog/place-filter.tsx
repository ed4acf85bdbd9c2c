import { View } from 'react-native';

import { CityField } from '@/components/form/city-field';
import { Chip, ChipWrap } from '@/components/ui/chip';

import { type CatalogFilters, CITY_ONLY, NO_CATALOG_FILTERS } from './search-filters';
import { useDeviceOrigin } from './use-device-origin';

const RADII_KM = [10, 50, 250];

type Place = Pick<CatalogFilters, 'origin' | 'radiusKm'>;

export function PlaceFilter({ value, onChange }: { value: Place; onChange: (place: Place) => void }) {
  const { origin, radiusKm } = value;
  const { locate, isLocating } = useDeviceOrigin((deviceOrigin) =>
    onChange({ origin: deviceOrigin, radiusKm: NO_CATALOG_FILTERS.radiusKm }),
  );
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
            label={isLocating ? 'Finding you…' : 'Near me'}
            icon="navigate-outline"
            isDisabled={isLocating}
            onPress={locate}
          />
        )}
      </ChipWrap>
    </View>
  );
}
