import { useDeferredValue, useState, type ReactNode } from 'react';

import { Screen } from '@Components/Layout/Screen';

import { SearchField } from './Components/SearchField';
import { SearchResults } from './Components/SearchResults';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen title="Search">
      <SearchField query={query} onChange={setQuery} />
      <SearchResults query={deferredQuery.trim()} />
    </Screen>
  );
}
