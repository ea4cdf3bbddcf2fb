import type { ReactNode } from 'react';

import { AppText } from '@Components/Base/AppText';
import { ListGroup } from '@Components/Base/ListGroup';
import { DateRow } from '@Components/Form/DateRow';
import { FormField } from '@Components/Form/FormField';
import { SwitchRow } from '@Components/Form/SwitchRow';
import { listUpcomingDraftDates } from '@Domain/Classes/classDraft';
import { useDateFormatter, useToday } from '@Hooks/useTime';

import type { ClassFieldsProps } from '../hooks/useClassForm';

const UPCOMING_DATE_COUNT = 3;

export function TermFields({ draft, errors, updateDraft }: ClassFieldsProps): ReactNode {
  const today = useToday();
  const { formatShortDate } = useDateFormatter();
  const isAlternating = draft.weekInterval > 1;
  const upcomingDates = listUpcomingDraftDates(draft, today, UPCOMING_DATE_COUNT);

  // Alternate weeks count from `startDate`, so they require one.
  function setAlternating(isOn: boolean): void {
    updateDraft(
      isOn ? { weekInterval: 2, startDate: draft.startDate ?? today } : { weekInterval: 1 },
    );
  }

  return (
    <FormField label="Term" errorMessage={errors.endDate}>
      <ListGroup>
        <SwitchRow
          title="Every other week"
          subtitle={isAlternating ? 'Counted from the first day' : undefined}
          icon="repeat"
          isOn={isAlternating}
          onChange={setAlternating}
        />
        <DateRow
          title="First day"
          icon="calendar-clear-outline"
          date={draft.startDate}
          onChange={(startDate) => updateDraft({ startDate })}
          onClear={isAlternating ? undefined : () => updateDraft({ startDate: undefined })}
        />
        <DateRow
          title="Last day"
          icon="flag-outline"
          date={draft.endDate}
          valueColor={errors.endDate ? 'danger' : 'text'}
          onChange={(endDate) => updateDraft({ endDate })}
          onClear={() => updateDraft({ endDate: undefined })}
        />
      </ListGroup>
      {draft.weekdays.length > 0 && !errors.endDate && (
        <AppText variant="caption" color="textSecondary">
          {upcomingDates.length > 0
            ? `Next: ${upcomingDates.map(formatShortDate).join(' · ')}`
            : 'No classes are left in this term.'}
        </AppText>
      )}
    </FormField>
  );
}
