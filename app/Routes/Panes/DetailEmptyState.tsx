import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { EmptyState } from '@Components/Feedback/EmptyState';
import type { IconName } from '@Constants/icons';
import { useSheet } from '@Contexts/SheetContext';

import { getListedRecordType, getScreenName, type ListedRecordType } from './listContents';
import type { PaneRoute } from './paneRouter';
import { ShortcutSheet } from '../Shortcuts/ShortcutSheet';

const PANES_DRAWING = {
  shapes: ['M34 44h84q10 0 10 10v52q0 10-10 10H34q-10 0-10-10V54q0-10 10-10z'],
  lines: ['M64 44v72', 'M37 63h14', 'M37 97h14'],
  accentLines: ['M37 80h14', 'M78 80h36', 'M78 97h22'],
};

interface EmptyStateContent {
  badgeIcon: IconName;
  title: string;
  message: string;
}

const CONTENTS: Record<ListedRecordType | 'browse', EmptyStateContent> = {
  task: {
    badgeIcon: 'checkmark-sharp',
    title: 'No task selected',
    message: 'Choose a task to see its notes, dates and handwriting here.',
  },
  project: {
    badgeIcon: 'folder',
    title: 'No project selected',
    message: 'Choose a project to see its actions and progress here.',
  },
  area: {
    badgeIcon: 'layers',
    title: 'No area selected',
    message: 'Choose an area to see its projects and tasks here.',
  },
  context: {
    badgeIcon: 'at',
    title: 'No context selected',
    message: 'Choose a context to see what you can do there.',
  },
  routine: {
    badgeIcon: 'repeat',
    title: 'No routine selected',
    message: 'Choose a routine to see its streak and history here.',
  },
  browse: {
    badgeIcon: 'grid',
    title: 'Nothing open',
    message: 'Projects, imports and settings open here.',
  },
};

export function DetailEmptyState({ listRoute }: { listRoute: PaneRoute }): ReactNode {
  const { showSheet } = useSheet();
  const { badgeIcon, ...texts } =
    CONTENTS[getScreenName(listRoute) === 'Browse' ? 'browse' : getListedRecordType(listRoute)];
  return (
    <EmptyState drawing={{ ...PANES_DRAWING, badgeIcon }} {...texts}>
      <Button
        label="Keyboard shortcuts"
        variant="plain"
        isCompact
        onPress={() => showSheet(<ShortcutSheet />)}
      />
    </EmptyState>
  );
}
