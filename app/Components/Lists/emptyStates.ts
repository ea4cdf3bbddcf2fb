import type { Drawing } from '@Components/Feedback/Illustration';
import type { TaskListName } from '@Types/navigation';

export const EMPTY_STATES: Record<
  TaskListName,
  { title: string; message: string; drawing: Drawing }
> = {
  upcoming: {
    title: 'Nothing on the horizon',
    message: 'Tasks that are scheduled, due or deferred to a later day line up here.',
    drawing: {
      shapes: ['M48 94a28 28 0 0 1 56 0z'],
      lines: ['M26 94h100', 'M48 108h56', 'M64 121h24'],
      accentLines: ['M76 42v12', 'M44 54l8 9', 'M28 76l10 4', 'M124 76l-10 4'],
      badgeIcon: 'calendar-clear',
    },
  },
  waiting: {
    title: 'Not waiting on anyone',
    message: 'Keep track of replies, deliveries and anything you have delegated.',
    drawing: {
      shapes: ['M50 34h48v12q0 18-17 31 17 13 17 31v12H50v-12q0-18 17-31-17-13-17-31z'],
      lines: ['M42 34h64', 'M42 120h64'],
      accentLines: ['M65 54h18', 'M62 110l12-10 12 10z'],
      badgeIcon: 'person',
    },
  },
  someday: {
    title: 'Room for ideas',
    message: 'Park things you might do one day. They stay out of your way until you want them.',
    drawing: {
      shapes: [
        'M63 98C50 84 41 76 41 60a33 32 0 0 1 66 0c0 16-9 24-22 38z',
        'M63 110h22l-2 14H65z',
      ],
      lines: ['M65 98v12', 'M83 98v12'],
      accentLines: ['M68 88c-10-20-10-36-2-50', 'M80 88c10-20 10-36 2-50'],
      badgeIcon: 'moon',
    },
  },
  reference: {
    title: 'Nothing filed yet',
    message: 'Keep notes and links that need no action. Search finds them again.',
    drawing: {
      shapes: ['M76 54q-20-14-47-8v64q27-6 47 8 20-14 47-8V46q-27-6-47 8z'],
      lines: ['M76 54v64'],
      accentLines: ['M42 66q11-1 22 4', 'M42 84q11-1 22 4', 'M110 84q-11-1-22 4'],
      badgeIcon: 'bookmark',
    },
  },
  logbook: {
    title: 'Nothing completed yet',
    message: 'Everything you finish is recorded here.',
    drawing: {
      shapes: ['M50 30h54q10 0 10 10v72q0 10-10 10H50q-8 0-8-8V38q0-8 8-8z'],
      lines: ['M35 52h13', 'M35 76h13', 'M35 100h13', 'M86 74h14', 'M86 98h14'],
      accentLines: ['M59 73l6 6 10-12', 'M59 97l6 6 10-12'],
      badgeIcon: 'checkmark-done',
    },
  },
  trash: {
    title: 'The Trash is empty',
    message: 'Deleted tasks stay here until you restore them or empty the Trash.',
    drawing: {
      shapes: ['M44 52h62l-5 62q-1 8-9 8H58q-8 0-9-8z', 'M63 52v-8q0-6 6-6h12q6 0 6 6v8z'],
      lines: ['M35 52h80'],
      accentLines: ['M65 70l1 34', 'M85 70l-1 34'],
      badgeIcon: 'sparkles',
    },
  },
};
