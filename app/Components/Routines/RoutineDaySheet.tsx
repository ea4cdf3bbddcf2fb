import type { ReactNode } from 'react';

import { Button } from '@Components/Base/Button';
import { OptionSheet, type Option } from '@Components/Pickers/OptionSheet';
import { TextPromptSheet } from '@Components/Pickers/TextPromptSheet';
import { useSheet } from '@Contexts/SheetContext';
import { createAmountSchema } from '@Domain/Routines/amount';
import { formatAmount } from '@Domain/Routines/describeRoutine';
import { hasTarget, type Routine } from '@Domain/Routines/routine';
import type { RoutineDay } from '@Domain/Routines/routineDay';
import type { DailyTotal } from '@Domain/Routines/routineLog';
import { useRoutineActions } from '@Hooks/useRoutineActions';
import { useDateFormatter } from '@Hooks/useTime';

const EMPTY_TOTAL: DailyTotal = { value: 0 };
const LOGGED_TOTAL: DailyTotal = { value: 1 };
const SKIPPED_TOTAL: DailyTotal = { value: 0, isSkipped: true };

const YES_NO_OPTIONS: Option<DailyTotal>[] = [
  { value: LOGGED_TOTAL, label: 'Done', icon: 'checkmark-circle', color: 'routine' },
  { value: EMPTY_TOTAL, label: 'Not done', icon: 'ellipse-outline' },
];
const AVOID_OPTIONS: Option<DailyTotal>[] = [
  { value: EMPTY_TOTAL, label: 'No slip', icon: 'checkmark-circle', color: 'routine' },
  { value: LOGGED_TOTAL, label: 'Slipped', icon: 'close-circle', color: 'danger' },
];
const SKIP_OPTION: Option<DailyTotal> = {
  value: SKIPPED_TOTAL,
  label: 'Skipped',
  description: 'A day off that keeps your streak',
  icon: 'play-skip-forward-circle-outline',
};

interface RoutineDaySheetProps {
  routine: Routine;
  day: RoutineDay;
}

/** Sets the result or the amount of one day, or skips it. */
export function RoutineDaySheet({ routine, day }: RoutineDaySheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const { replaceDay } = useRoutineActions();
  const { formatLongDate, formatInlineDate } = useDateFormatter();
  const isSkipped = day.status === 'skipped';
  const isDue = day.status !== 'notDue';

  function saveTotal(total: DailyTotal): boolean {
    const undoMessage = `${total.isSkipped ? 'Skipped' : 'Updated'} ${formatInlineDate(day.date)}`;
    return replaceDay(routine.id, day.date, total, undoMessage) !== undefined;
  }

  if (!hasTarget(routine.type)) {
    const options = routine.type === 'avoid' ? AVOID_OPTIONS : YES_NO_OPTIONS;
    const unskippedTotal = day.value > 0 ? LOGGED_TOTAL : EMPTY_TOTAL;
    return (
      <OptionSheet
        title={formatLongDate(day.date)}
        subtitle={routine.title}
        options={isDue ? [...options, SKIP_OPTION] : options}
        selectedValue={isSkipped ? SKIPPED_TOTAL : unskippedTotal}
        onSelect={saveTotal}
      />
    );
  }

  const amountSchema = createAmountSchema(routine.type, { allowsZero: true });
  return (
    <>
      <TextPromptSheet
        title={formatLongDate(day.date)}
        label={`Total for the day (target: ${formatAmount(routine, day.target)})`}
        initialText={day.value === 0 ? '' : String(day.value)}
        inputMode="decimal"
        validateText={(text) => amountSchema.safeParse(text).error?.issues[0]?.message}
        onSubmit={(text) => saveTotal({ value: amountSchema.parse(text) })}
      />
      {isDue && (
        <Button
          label={isSkipped ? 'Don’t skip this day' : 'Skip this day'}
          variant="plain"
          isCompact
          onPress={() => saveTotal(isSkipped ? EMPTY_TOTAL : SKIPPED_TOTAL) && closeSheet()}
        />
      )}
    </>
  );
}
