import { validateName } from '@Domain/Text/validateName';
import { listWeekdays } from '@Domain/Time/localDate';

import { createAmountSchema } from './amount';
import { hasTarget, type Routine, type RoutineFields } from './routine';

const MAX_UNIT_LENGTH = 24;

/** `RoutineFields` with the numbers as typed text. */
export interface RoutineFormValues extends Omit<RoutineFields, 'target' | 'unit' | 'increment'> {
  target: string;
  unit: string;
  increment: string;
}

export type RoutineFormErrors = Partial<Record<keyof RoutineFormValues, string>>;

export function createFormValues(routine?: Routine): RoutineFormValues {
  return {
    title: routine?.title ?? '',
    type: routine?.type ?? 'yesno',
    icon: routine?.icon ?? 'leaf',
    target: String(routine?.target ?? ''),
    unit: routine?.unit ?? '',
    increment: String(routine?.increment ?? 1),
    days: routine?.days ?? listWeekdays(0),
    reminderTime: routine?.reminderTime,
  };
}

/** `fields` is set only if `errors` has no message. Values that the type does not use are dropped. */
export function parseRoutineForm(values: RoutineFormValues): {
  fields?: RoutineFields;
  errors: RoutineFormErrors;
} {
  const errors: RoutineFormErrors = { title: validateName(values.title) };

  function parseAmount(name: 'target' | 'increment'): number | undefined {
    const result = createAmountSchema(values.type, { allowsZero: false }).safeParse(values[name]);
    errors[name] = result.error?.issues[0]?.message;
    return result.data;
  }

  const isQuantity = values.type === 'quantity';
  const unit = isQuantity ? values.unit.trim() : '';
  const fields: RoutineFields = {
    ...values,
    title: values.title.trim(),
    target: hasTarget(values.type) ? parseAmount('target') : undefined,
    unit: unit || undefined,
    increment: isQuantity ? parseAmount('increment') : undefined,
    days: [...values.days].sort(),
  };
  if (unit.length > MAX_UNIT_LENGTH) errors.unit = `Use at most ${MAX_UNIT_LENGTH} characters.`;
  if (fields.days.length === 0) errors.days = 'Choose at least one day.';
  return Object.values(errors).some(Boolean) ? { errors } : { fields, errors };
}
