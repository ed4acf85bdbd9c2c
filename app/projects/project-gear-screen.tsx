import { useState } from 'react';

import { ListingResults } from '@/app/market/listing-results';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl, type TabOption } from '@/components/ui/tabs';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const LISTING_KINDS: TabOption<'gear' | 'services'>[] = [
  { value: 'gear', label: 'Gear' },
  { value: 'services', label: 'Services' },
];

/** A search whose cards pass this screen's project link on, so that the order joins the project. */
export function ProjectGearScreen() {
  const [text, setText] = useState('');
  const [kind, setKind] = useState<'gear' | 'services'>('gear');
  const query = useDebouncedValue(text.trim());
  return (
    <Screen title="Gear and services" subtitle="What you order here joins your project.">
      <SearchField label="Search" value={text} onChangeText={setText} maxLength={100} className="mx-4" />
      <SegmentedControl options={LISTING_KINDS} value={kind} onChange={setKind} className="mx-4 mt-2" />
      <ListingResults query={query} kind={kind} />
    </Screen>
  );
}
