import type { ReactNode } from 'react';

import { ListRow } from '@Components/Base/ListRow';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';

export function AreasRow(): ReactNode {
  const navigation = useAppNavigation();
  const areaCount = useRecords((records) => records.areas.size);
  return (
    <ListRow
      title="Areas"
      icon="layers-outline"
      value={areaCount > 0 ? String(areaCount) : undefined}
      onPress={() => navigation.navigate('Areas')}
    />
  );
}
