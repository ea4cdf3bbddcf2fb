import type { ReactNode } from 'react';

import { ListGroup } from '@Components/Base/ListGroup';
import { ListRow } from '@Components/Base/ListRow';
import { TextButton } from '@Components/Base/TextButton';
import { FormField } from '@Components/Form/FormField';
import { toggleItem } from '@Domain/Collections/toggleItem';
import { useDateFormatter } from '@Hooks/useTime';

import type { ClassFieldsProps } from '../hooks/useClassForm';

export function CanceledDates({ draft, updateDraft }: ClassFieldsProps): ReactNode {
  const { formatLongDate } = useDateFormatter();
  if (draft.excludedDates.length === 0) return null;
  return (
    <FormField label="Canceled dates">
      <ListGroup>
        {draft.excludedDates.map((date) => (
          <ListRow
            key={date}
            title={formatLongDate(date)}
            icon="close-circle-outline"
            trailing={
              <TextButton
                label="Restore"
                aria-label={`Restore ${formatLongDate(date)}`}
                onPress={() =>
                  updateDraft({ excludedDates: toggleItem(draft.excludedDates, date) })
                }
              />
            }
          />
        ))}
      </ListGroup>
    </FormField>
  );
}
