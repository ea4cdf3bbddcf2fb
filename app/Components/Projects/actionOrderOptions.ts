import type { CategoryOption } from '@Components/Base/CategoryGrid';

type ActionOrderOption = CategoryOption<'parallel' | 'sequential'>;

const PARALLEL_OPTION: ActionOrderOption = {
  value: 'parallel',
  label: 'Parallel',
  description: 'Actions in any order',
  icon: 'shuffle',
  color: 'accentText',
};

const SEQUENTIAL_OPTION: ActionOrderOption = {
  value: 'sequential',
  label: 'Sequential',
  description: 'One action at a time',
  icon: 'footsteps',
  color: 'classEntry',
};

export const ACTION_ORDER_OPTIONS = [PARALLEL_OPTION, SEQUENTIAL_OPTION];

export function getActionOrderOption(isSequential: boolean): ActionOrderOption {
  return isSequential ? SEQUENTIAL_OPTION : PARALLEL_OPTION;
}
