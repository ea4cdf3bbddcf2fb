import { CALENDAR_DRAWING, INBOX_DRAWING } from '@Components/Feedback/drawings';
import type { Drawing } from '@Components/Feedback/Illustration';
import { EMPTY_STATES } from '@Components/Lists/emptyStates';
import { NEXT_ACTION_DRAWING } from '@Components/Projects/drawings';
import { CATEGORIES, type Category } from '@Constants/categories';
import type { ReviewStep } from '@Domain/Review/reviewProgress';
import { formatCount } from '@Domain/Text/formatCount';

interface StepDefinition extends Category {
  instruction: string;
  describeItemCount: (itemCount: number) => string;
  emptyState: { drawing: Drawing; title: string; message: string };
}

export const STEP_DEFINITIONS: Record<ReviewStep, StepDefinition> = {
  inbox: {
    ...CATEGORIES.inbox,
    label: 'Empty your Inbox',
    instruction: 'Decide where each item belongs.',
    describeItemCount: (itemCount) => `${formatCount(itemCount, 'item')} to clarify`,
    emptyState: {
      drawing: INBOX_DRAWING,
      title: 'Inbox zero',
      message: 'Anything still on your mind? Capture it before you go on.',
    },
  },
  projects: {
    ...CATEGORIES.project,
    label: 'Get projects moving',
    instruction: 'Give each one a next action.',
    describeItemCount: (itemCount) => `${formatCount(itemCount, 'project')} without a next action`,
    emptyState: {
      drawing: NEXT_ACTION_DRAWING,
      title: 'Nothing is stuck',
      message: 'No active project is missing its next action.',
    },
  },
  waiting: {
    ...CATEGORIES.waiting,
    label: 'Check Waiting For',
    instruction: 'Tick off what has arrived, and plan to chase the rest.',
    describeItemCount: (itemCount) => `${formatCount(itemCount, 'item')} with other people`,
    emptyState: {
      drawing: EMPTY_STATES.waiting.drawing,
      title: 'Nothing to chase',
      message: 'You aren’t waiting on anyone.',
    },
  },
  someday: {
    ...CATEGORIES.someday,
    label: 'Revisit Someday',
    instruction: 'Start what you’re ready for, and let go of what has faded.',
    describeItemCount: (itemCount) => `${formatCount(itemCount, 'idea')} for later`,
    emptyState: {
      drawing: EMPTY_STATES.someday.drawing,
      title: 'No ideas parked',
      message: 'Whatever you save for someday comes back here each week.',
    },
  },
  calendar: {
    ...CATEGORIES.event,
    color: 'routine',
    label: 'Look at next week',
    instruction: 'Capture what you need to prepare.',
    describeItemCount: (itemCount) => `${formatCount(itemCount, 'thing')} coming up`,
    emptyState: {
      drawing: CALENDAR_DRAWING,
      title: 'Nothing planned',
      message: 'There is nothing to show from tomorrow to the end of next week.',
    },
  },
};
