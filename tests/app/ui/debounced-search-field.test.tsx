import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { Text } from '@/components/ui/text';

import { renderControlled } from './render-part';

function renderSearch(initialQuery: string) {
  return renderControlled(initialQuery, (query, setQuery) => (
    <>
      <DebouncedSearchField label="Search" query={query} onQueryChange={setQuery} />
      <Text>{`Results for "${query}"`}</Text>
      <Button label="Recent search" onPress={() => setQuery('arri')} />
    </>
  ));
}

test('the query is trimmed, and the typed text keeps its spaces', async () => {
  await renderSearch('');

  await userEvent.type(screen.getByRole('searchbox'), 'prime ');

  expect(await screen.findByText('Results for "prime"')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox').props.value).toBe('prime ');
});

test('a query from outside replaces the typed text', async () => {
  await renderSearch('lens');

  await userEvent.press(screen.getByRole('button', { name: 'Recent search' }));

  await waitFor(() => expect(screen.getByRole('searchbox')).toHaveDisplayValue('arri'));
});
