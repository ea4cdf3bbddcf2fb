import type { CategoryOption } from '@Components/Base/CategoryGrid';
import type { RoutineType } from '@Domain/Routines/routine';

export const ROUTINE_TYPES: {
  [Type in RoutineType]: CategoryOption<Type> & { titlePlaceholder: string };
} = {
  yesno: {
    value: 'yesno',
    label: 'Yes or no',
    description: 'Check it off',
    icon: 'checkmark-circle',
    color: 'routine',
    titlePlaceholder: 'Stretch, Take vitamins…',
  },
  quantity: {
    value: 'quantity',
    label: 'Quantity',
    description: 'Count to a target',
    icon: 'stats-chart',
    color: 'event',
    titlePlaceholder: 'Drink water, Push-ups…',
  },
  duration: {
    value: 'duration',
    label: 'Duration',
    description: 'Put in the minutes',
    icon: 'stopwatch',
    color: 'focus',
    titlePlaceholder: 'Read, Practice piano…',
  },
  avoid: {
    value: 'avoid',
    label: 'Avoid',
    description: 'Go without it',
    icon: 'ban',
    color: 'classEntry',
    titlePlaceholder: 'No late coffee, No sugar…',
  },
};
