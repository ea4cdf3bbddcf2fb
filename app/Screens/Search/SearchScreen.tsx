import { useDeferredValue, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { SearchField } from '@Components/Form/SearchField';
import { Screen } from '@Components/Layout/Screen';

import { SearchResults } from './Components/SearchResults';
import { styles } from './styles';

export function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  return (
    <Screen title="Search">
      <View style={styles.field}>
        <SearchField
          label="Search text"
          placeholder="Tasks, notes and projects"
          autoFocus
          query={query}
          onChange={setQuery}
        />
      </View>
      <SearchResults query={deferredQuery.trim()} />
    </Screen>
  );
}
