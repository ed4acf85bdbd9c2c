import { useState } from 'react';
import { View } from 'react-native';

import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl, type TabOption } from '@/components/ui/tabs';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { GroupResults, type GroupScope } from './group-results';

const SCOPES: TabOption<GroupScope>[] = [
  { value: 'joined', label: 'Your groups' },
  { value: 'discover', label: 'Discover' },
];

export function GroupsScreen() {
  const navigation = useAppNavigation();
  const [selectedScope, setSelectedScope] = useState<GroupScope>('joined');
  const [query, setQuery] = useState('');
  const scope = query === '' ? selectedScope : undefined;

  return (
    <Screen
      title="Groups"
      actions={
        <IconButton
          icon="add"
          accessibilityLabel="Create group"
          onPress={() => navigation.navigate('CreateGroup')}
        />
      }
    >
      <View className="gap-2 px-4 pb-1">
        <DebouncedSearchField label="Search groups" query={query} onQueryChange={setQuery} />
        {scope && <SegmentedControl options={SCOPES} value={scope} onChange={setSelectedScope} />}
      </View>
      <GroupResults
        query={query}
        scope={scope}
        emptyState={
          scope === 'joined' ? (
            <EmptyState
              artwork="people"
              title="You haven't joined a group"
              message="Posts from your groups show in your feed."
              action={{ label: 'Discover groups', onPress: () => setSelectedScope('discover') }}
            />
          ) : undefined
        }
      />
    </Screen>
  );
}
