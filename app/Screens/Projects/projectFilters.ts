import type { Drawing } from '@Components/Feedback/Illustration';
import { NEXT_ACTION_DRAWING, PROJECT_DRAWING } from '@Components/Projects/drawings';
import type { ProjectFilter } from '@Domain/Projects/projectLists';

export const FILTER_OPTIONS: readonly { filter: ProjectFilter; label: string }[] = [
  { filter: 'active', label: 'Active' },
  { filter: 'withoutNextAction', label: 'No next action' },
  { filter: 'onHold', label: 'On hold' },
  { filter: 'closed', label: 'Finished' },
];

export const EMPTY_STATES: Record<
  ProjectFilter,
  { drawing: Drawing; title: string; message: string }
> = {
  active: {
    drawing: PROJECT_DRAWING,
    title: 'No active projects',
    message: 'Anything that takes more than one step is a project, like a trip or a move.',
  },
  withoutNextAction: {
    drawing: NEXT_ACTION_DRAWING,
    title: 'Nothing is stuck',
    message: 'An active project shows here when it runs out of actions.',
  },
  onHold: {
    drawing: { ...PROJECT_DRAWING, badgeIcon: 'pause' },
    title: 'Nothing on hold',
    message: 'Put a project on hold to keep its actions out of your way for a while.',
  },
  closed: {
    drawing: { ...PROJECT_DRAWING, badgeIcon: 'trophy' },
    title: 'Nothing finished yet',
    message: 'Projects that you complete or drop are kept here.',
  },
};
