import type { ReactNode } from 'react';

import { IconBadge } from '@Components/Base/IconBadge';
import { ListRow } from '@Components/Base/ListRow';
import { CATEGORIES } from '@Constants/categories';
import type { Area } from '@Domain/Areas/area';
import { describeAreaContents, selectAreaContents } from '@Domain/Areas/areaContents';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useRecords } from '@Hooks/useRecords';

export function AreaRow({ area }: { area: Area }): ReactNode {
  const navigation = useAppNavigation();
  const description = useRecords((records) =>
    describeAreaContents(selectAreaContents(records, area.id)),
  );
  return (
    <ListRow
      title={area.title}
      subtitle={description}
      leading={<IconBadge {...CATEGORIES.area} />}
      onPress={() => navigation.navigate('AreaDetail', { areaId: area.id })}
    />
  );
}
