import { type ComponentProps, useEffect, useEffectEvent, useState } from 'react';

import { DEBOUNCE_DELAY_MS } from '@/hooks/use-debounced-value';

import { SearchField } from './search-field';

const MAX_QUERY_LENGTH = 100;

type DebouncedSearchFieldProps = Omit<ComponentProps<typeof SearchField>, 'value' | 'onChangeText'> & {
  /** Changing it replaces the typed text. */
  query: string;
  /** Receives the trimmed text when typing pauses. */
  onQueryChange: (query: string) => void;
};

/** Holds the typed text itself, so that a keystroke does not render the list beside it. */
export function DebouncedSearchField({ query, onQueryChange, ...fieldProps }: DebouncedSearchFieldProps) {
  const [text, setText] = useState(query);
  const [knownQuery, setKnownQuery] = useState(query);
  if (query !== knownQuery) {
    setKnownQuery(query);
    setText(query);
  }

  const reportQuery = useEffectEvent((newQuery: string) => {
    setKnownQuery(newQuery);
    onQueryChange(newQuery);
  });

  useEffect(() => {
    if (text.trim() === query) return undefined;
    const timer = setTimeout(() => reportQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text, query]);

  return <SearchField maxLength={MAX_QUERY_LENGTH} {...fieldProps} value={text} onChangeText={setText} />;
}
