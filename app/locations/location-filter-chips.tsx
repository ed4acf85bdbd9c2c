import { useState } from 'react';

import { getSearchDateLimits, NO_CATALOG_FILTERS } from '@/components/catalog/search-filters';
import { useDeviceOrigin } from '@/components/catalog/use-device-origin';
import { Chip } from '@/components/ui/chip';
import { DateRangeSheet } from '@/components/ui/date-field';
import { useCurrency } from '@/hooks/use-config';
import { formatDateRange } from '@/lib/format/dates';
import { type Currency, formatMoney } from '@/lib/format/money';

import type { FilterSection } from './location-filter-sheet';
import type { LocationFilters } from './location-filters';
import { AMENITIES, STYLE_LABELS } from './location-labels';

type LocationFilterChipsProps = {
  filters: LocationFilters;
  onChange: (changes: Partial<LocationFilters>) => void;
  onOpenSection: (section: FilterSection) => void;
};

function describeBudget(
  { minPriceMinor, maxPriceMinor }: LocationFilters,
  currency: Currency,
): string | undefined {
  const [min, max] = [minPriceMinor, maxPriceMinor].map((priceMinor) =>
    priceMinor ? formatMoney(priceMinor, currency, { omitsZeroFraction: true }) : undefined,
  );
  if (min) return max ? `${min}–${max}` : `From ${min}`;
  return max && `Up to ${max}`;
}

/** "Studio", or "Studio +2". */
function summarizeLabels([firstLabel, ...otherLabels]: string[]): string | undefined {
  return otherLabels.length > 0 ? `${firstLabel} +${otherLabels.length}` : firstLabel;
}

/** A chip for each filter, which shows its value once it has one. */
export function LocationFilterChips({ filters, onChange, onOpenSection }: LocationFilterChipsProps) {
  const currency = useCurrency();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { dates, origin, crewSize } = filters;
  const { locate, isLocating } = useDeviceOrigin((deviceOrigin) =>
    onChange({ origin: deviceOrigin, radiusKm: NO_CATALOG_FILTERS.radiusKm, sort: 'distance' }),
  );

  function renderChip(name: string, valueLabel: string | undefined, onPress: () => void) {
    return <Chip label={valueLabel ?? name} isSelected={valueLabel !== undefined} onPress={onPress} />;
  }

  function toggleOrigin(): void {
    if (!origin) return locate();
    onChange({ origin: null, sort: filters.sort === 'distance' ? NO_CATALOG_FILTERS.sort : filters.sort });
  }

  return (
    <>
      {renderChip('Dates', dates ? formatDateRange(dates) : undefined, () => setIsChoosingDates(true))}
      {renderChip('Budget', describeBudget(filters, currency), () => onOpenSection('budget'))}
      {renderChip('Style', summarizeLabels(filters.styles.map((style) => STYLE_LABELS[style])), () =>
        onOpenSection('style'),
      )}
      <Chip
        label={origin?.id ? origin.name : 'Near me'}
        trailingIcon={origin ? 'close' : undefined}
        isSelected={origin !== null}
        isDisabled={isLocating}
        onPress={toggleOrigin}
      />
      {renderChip('Crew', crewSize ? `${crewSize}+ crew` : undefined, () => onOpenSection('crew'))}
      {renderChip(
        'Amenities',
        summarizeLabels(filters.amenities.map((amenity) => AMENITIES[amenity].label)),
        () => onOpenSection('amenities'),
      )}
      <DateRangeSheet
        title="Shoot dates"
        isOpen={isChoosingDates}
        onClose={() => setIsChoosingDates(false)}
        value={dates}
        onChange={(newDates) => onChange({ dates: newDates })}
        onClear={() => onChange({ dates: null })}
        {...getSearchDateLimits()}
      />
    </>
  );
}
