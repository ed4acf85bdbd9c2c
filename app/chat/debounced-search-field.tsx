import { useEffect, useState } from 'react';

import { SearchField } from '@/components/ui/search-field';
import { useDebouncedValue } from '@/hooks/use-debounced-value';

const MAX_QUERY_LENGTH = 100;

type DebouncedSearchFieldProps = { label: string; onSearch: (query: string) => void };

/** Holds the typed text itself, so that a keystroke does not render the list beside it. */
export function DebouncedSearchField({ label, onSearch }: DebouncedSearchFieldProps) {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());

  useEffect(() => onSearch(query), [onSearch, query]);

  return (
    <SearchField
      label={label}
      value={text}
      onChangeText={setText}
      maxLength={MAX_QUERY_LENGTH}
      className="mx-4 mb-2"
    />
  );
}
