import type { ReactNode } from 'react';

import { IconButton } from '@Components/Base/IconButton';
import { useAppNavigation } from '@Hooks/useAppNavigation';

export function SearchButton(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="search-outline"
      label="Search"
      onPress={() => navigation.navigate('Search')}
    />
  );
}
