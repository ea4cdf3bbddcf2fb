import type { ReactNode } from 'react';

import type { ScreenProps, TaskListName } from '@Types/navigation';

import { LogbookList } from './Components/LogbookList';
import { ReferenceList } from './Components/ReferenceList';
import { SomedayList } from './Components/SomedayList';
import { TrashList } from './Components/TrashList';
import { UpcomingList } from './Components/UpcomingList';
import { WaitingList } from './Components/WaitingList';

const LIST_COMPONENTS: Record<TaskListName, () => ReactNode> = {
  upcoming: UpcomingList,
  waiting: WaitingList,
  someday: SomedayList,
  reference: ReferenceList,
  logbook: LogbookList,
  trash: TrashList,
};

export function TaskListScreen({ route }: ScreenProps<'TaskList'>): ReactNode {
  const List = LIST_COMPONENTS[route.params.list];
  return <List />;
}
