import type { ReactNode } from 'react';

import { FeatureTile } from '@Components/Base/FeatureTile';
import { CATEGORIES } from '@Constants/categories';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useTodayFocusedMin } from '@Hooks/useFocusStats';

export function FocusTile(): ReactNode {
  const navigation = useAppNavigation();
  const focusedMin = useTodayFocusedMin();
  return (
    <FeatureTile
      {...CATEGORIES.focus}
      requiresPro
      status={focusedMin === 0 ? 'Start a session' : `${focusedMin} min today`}
      onPress={() => navigation.navigate('Focus')}
    />
  );
}
