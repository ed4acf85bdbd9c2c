import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { hasQueryFailed, QueryErrorState } from '@/components/query-error-state';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { PickerField } from '@/components/ui/picker-field';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useCurrentAccount } from '@/hooks/use-current-user';
import type { Place, PlaceKind } from '@/lib/api/generated';
import { searchAddressesOptions } from '@/lib/api/generated/@tanstack/react-query.gen';

import { LOCATION_LIMITS } from './location-form';

const MIN_QUERY_LENGTH = 3;

const PLACE_KINDS: Record<PlaceKind, { label: string; icon: IconName }> = {
  city: { label: 'City', icon: 'business-outline' },
  postal_locality: { label: 'Postal area', icon: 'map-outline' },
  street_address: { label: 'Street address', icon: 'location-outline' },
};

function AddressSuggestions({ query, onSelect }: { query: string; onSelect: (place: Place) => void }) {
  const { city } = useCurrentAccount();
  const placesQuery = useQuery({
    ...searchAddressesOptions({ query: { query, latitude: city?.latitude, longitude: city?.longitude } }),
    placeholderData: keepPreviousData,
  });

  if (hasQueryFailed(placesQuery)) return <QueryErrorState query={placesQuery} />;
  if (!placesQuery.data) return <SkeletonRows count={4} />;
  return placesQuery.data.items.map((place) => (
    <ListRow
      key={`${place.label},${place.latitude}`}
      icon={PLACE_KINDS[place.kind].icon}
      title={place.label}
      subtitle={PLACE_KINDS[place.kind].label}
      hasChevron={false}
      onPress={() => onSelect(place)}
    />
  ));
}

type AddressFieldProps = {
  value: string;
  error: string | undefined;
  onChange: (address: string) => void;
  /** Called after `onChange` when the address is one of the suggestions. */
  onPlaceSelected: (place: Place) => void;
};

export function AddressField({ value, error, onChange, onPlaceSelected }: AddressFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const [typedAddress, setTypedAddress] = useState('');

  function openSheet(): void {
    setTypedAddress(value);
    setIsOpen(true);
  }

  function applyAddress(address: string): void {
    setIsOpen(false);
    onChange(address);
  }

  function applyPlace(place: Place): void {
    applyAddress(place.label);
    onPlaceSelected(place);
  }

  return (
    <>
      <PickerField
        label="Address"
        placeholder="Search or type the address"
        hint="Only guests who have paid see it. Tap it again to add a unit or house number."
        icon="location-outline"
        error={error}
        valueText={value || undefined}
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        title="Address"
        onClose={() => setIsOpen(false)}
        isFullHeight
        isScrollable={false}
        className="gap-2"
      >
        <DebouncedSearchField
          label="Search addresses"
          placeholder="Street, postal code or city"
          query={typedAddress}
          onQueryChange={setTypedAddress}
          maxLength={LOCATION_LIMITS.address}
          autoComplete="street-address"
          autoFocus
          className="mx-4"
        />
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          {typedAddress.length < MIN_QUERY_LENGTH ? (
            <EmptyState icon="location-outline" title="Start typing the address" />
          ) : (
            <>
              <ListRow
                icon="create-outline"
                title={`Use “${typedAddress}”`}
                subtitle="Exactly as typed"
                hasChevron={false}
                onPress={() => applyAddress(typedAddress)}
              />
              <AddressSuggestions query={typedAddress} onSelect={applyPlace} />
            </>
          )}
        </ScrollView>
      </Sheet>
    </>
  );
}
