import { useState } from 'react';

import { GroupResults } from '@/app/groups/group-results';
import { PeopleResults } from '@/components/people/people-results';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Tabs } from '@/components/ui/tabs';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const TABS = [
  { value: 'people', label: 'People' },
  { value: 'groups', label: 'Groups' },
] as const;

export function SearchScreen() {
  const [text, setText] = useState('');
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('people');
  const query = useDebouncedValue(text.trim());
  return (
    <Screen header="large" title="Search">
      <SearchField
        label="Search Setfolk"
        placeholder="Names, skills, cities"
        value={text}
        onChangeText={setText}
        maxLength={100}
        className="mx-4"
      />
      <Tabs options={TABS} value={tab} onChange={setTab} className="mt-1" />
      {tab === 'people' ? <PeopleResults query={query} /> : <GroupResults query={query} />}
    </Screen>
  );
}
