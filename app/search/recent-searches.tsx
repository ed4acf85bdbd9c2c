import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/chip';
import { SectionHeader } from '@/components/ui/section';
import { createAccountStore } from '@/lib/storage/account-store';

const MAX_RECENT_SEARCH_COUNT = 8;

const useRecentSearchStore = createAccountStore<{ queries: string[] }>('recent-searches', { queries: [] });

export function saveRecentSearch(query: string): void {
  if (query === '') return;
  useRecentSearchStore.setState(({ queries }) => {
    const otherQueries = queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
    return { queries: [query, ...otherQueries].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });
}

function clearRecentSearches(): void {
  useRecentSearchStore.setState({ queries: [] });
}

export function RecentSearches({ onSearch }: { onSearch: (query: string) => void }) {
  const { queries } = useRecentSearchStore();
  if (queries.length === 0) return null;
  return (
    <View className="gap-1">
      <SectionHeader
        title="Recent"
        action={{ label: 'Clear', accessibilityLabel: 'Clear recent searches', onPress: clearRecentSearches }}
        className="px-4"
      />
      <ChipRow>
        {queries.map((query) => (
          <Chip key={query} label={query} icon="time-outline" onPress={() => onSearch(query)} />
        ))}
      </ChipRow>
    </View>
  );
}
