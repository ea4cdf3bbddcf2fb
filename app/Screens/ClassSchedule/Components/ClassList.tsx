import type { ReactNode } from 'react';

import { IconBadge } from '@Components/Base/IconBadge';
import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { SectionHeader } from '@Components/Base/SectionHeader';
import { CATEGORIES } from '@Constants/categories';
import { getClassColorToken } from '@Domain/Classes/classColors';
import type { ClassEntry } from '@Domain/Classes/classEntry';
import { formatWeekday } from '@Domain/Time/dateFormatter';
import { useDateFormatter } from '@Hooks/useTime';

import { formatClassTime } from './formatClassTime';

interface ClassListProps {
  title: string;
  classEntries: readonly ClassEntry[];
  onPress: (classEntry: ClassEntry) => void;
}

/** Renders nothing without `classEntries`. */
export function ClassList({ title, classEntries, onPress }: ClassListProps): ReactNode {
  const dateFormatter = useDateFormatter();

  function describeClass(classEntry: ClassEntry): string {
    const time = `${formatWeekday(classEntry.weekday, 'short')} ${formatClassTime(classEntry, dateFormatter)}`;
    return classEntry.location ? `${time} · ${classEntry.location}` : time;
  }

  if (classEntries.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={String(classEntries.length)} />
      <ListGroup>
        {classEntries.map((classEntry) => (
          <ListRow
            key={classEntry.id}
            title={classEntry.title}
            subtitle={describeClass(classEntry)}
            leading={
              <IconBadge
                icon={CATEGORIES.classEntry.icon}
                color={getClassColorToken(classEntry.color)}
                size={34}
              />
            }
            onPress={() => onPress(classEntry)}
          />
        ))}
      </ListGroup>
    </>
  );
}
