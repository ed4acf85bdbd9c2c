import { useState } from 'react';

import { ListingResults } from '@/app/market/listing-results';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl, type TabOption } from '@/components/ui/tabs';

const LISTING_KINDS: TabOption<'gear' | 'services'>[] = [
  { value: 'gear', label: 'Gear' },
  { value: 'services', label: 'Services' },
];

/** A search whose cards pass this screen's project link on, so that the order joins the project. */
export function ProjectGearScreen() {
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<'gear' | 'services'>('gear');
  return (
    <Screen title="Gear and services" subtitle="What you order here joins your project.">
      <DebouncedSearchField label="Search" query={query} onQueryChange={setQuery} className="mx-4" />
      <SegmentedControl options={LISTING_KINDS} value={kind} onChange={setKind} className="mx-4 mt-2" />
      <ListingResults query={query} kind={kind} />
    </Screen>
  );
}
