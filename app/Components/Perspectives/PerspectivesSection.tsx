import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { describeFilter } from '@Domain/Perspectives/describeFilter';
import type { Perspective } from '@Domain/Perspectives/perspective';
import { useAppNavigation } from '@Hooks/useAppNavigation';
import { useIsPro } from '@Hooks/useIsPro';
import { useRecords } from '@Hooks/useRecords';

import { useFilterRecords, useMatchingTasks } from './useMatchingTasks';

function PerspectiveRow({ perspective }: { perspective: Perspective }): ReactNode {
  const navigation = useAppNavigation();
  const records = useFilterRecords();
  const matchingTasks = useMatchingTasks(perspective.filter);
  return (
    <ListRow
      title={perspective.name}
      subtitle={describeFilter(perspective.filter, records)}
      icon="funnel-outline"
      value={String(matchingTasks.length)}
      onPress={() => navigation.navigate('Perspective', { perspectiveId: perspective.id })}
    />
  );
}

/** The saved perspectives, for Browse. */
export function PerspectivesSection(): ReactNode {
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const perspectives = [...useRecords((records) => records.perspectives).values()].sort(
    (first, second) => first.name.localeCompare(second.name),
  );
  const openEditor = (): void => navigation.navigate('PerspectiveEditor');
  return (
    <View>
      <SectionHeader title="Perspectives" detail={isPro ? undefined : 'Pro'} />
      <ListGroup>
        {perspectives.map((perspective) => (
          <PerspectiveRow key={perspective.id} perspective={perspective} />
        ))}
        <ListRow
          title="New perspective"
          titleColor="accentText"
          subtitle={perspectives.length === 0 ? 'Save a filter, such as quick calls' : undefined}
          aria-label="New perspective"
          icon={isPro ? 'add' : 'lock-closed-outline'}
          iconColor="accentText"
          trailing={null}
          onPress={openEditor}
        />
      </ListGroup>
    </View>
  );
}
