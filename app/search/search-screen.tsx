import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { Screen } from '@/components/ui/screen';
import { type TabOption, Tabs } from '@/components/ui/tabs';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { AllResults } from './all-results';
import { saveRecentSearch } from './recent-searches';
import { SearchSuggestions } from './search-suggestions';
import { AREA_TABS, type SearchTab } from './search-tabs';

const TAB_OPTIONS: TabOption<SearchTab>[] = [{ value: 'all', label: 'All' }, ...AREA_TABS];

export function SearchScreen() {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [{ tab, isSuggested }, setSelection] = useState({ tab: 'all' as SearchTab, isSuggested: false });

  // Opening a result takes the focus away, and shows that the text was a finished search.
  useEffect(() => navigation.addListener('blur', () => saveRecentSearch(query)), [navigation, query]);

  const openTab = (newTab: SearchTab): void => setSelection({ tab: newTab, isSuggested: false });
  const openSuggestedTab = (newTab: SearchTab): void => setSelection({ tab: newTab, isSuggested: true });

  function renderContent(): ReactElement {
    const areaTab = AREA_TABS.find(({ value }) => value === tab);
    if (areaTab) return areaTab.renderResults(query, isSuggested);
    if (query === '') return <SearchSuggestions onSearch={setQuery} onOpenTab={openSuggestedTab} />;
    return <AllResults query={query} onOpenTab={openTab} />;
  }

  return (
    <Screen header="large" title="Search">
      <DebouncedSearchField
        label="Search Setfolk"
        placeholder="People, auditions, gear, locations"
        query={query}
        onQueryChange={setQuery}
        onSubmitEditing={({ nativeEvent }) => saveRecentSearch(nativeEvent.text.trim())}
        className="mx-4"
      />
      <Tabs options={TAB_OPTIONS} value={tab} onChange={openTab} className="mt-1" />
      {/* The key keeps one tab's filters from applying to another. */}
      <View key={tab} className="flex-1">
        {renderContent()}
      </View>
    </Screen>
  );
}
