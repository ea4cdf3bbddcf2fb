import type { ReactNode } from 'react';

import { DateSheet } from '@Components/Pickers/DateSheet';
import type { LocalDate } from '@Domain/Time/localDate';
import { useDateFormatter } from '@Hooks/useTime';

import { PropertyRow, type PropertyRowProps } from './PropertyRow';

interface DateRowProps extends Omit<PropertyRowProps, 'value' | 'sheet'> {
  date: LocalDate | undefined;
  onChange: (date: LocalDate) => void;
  /** Omit for a required date. */
  onClear?: () => void;
}

export function DateRow({ date, onChange, onClear, ...rowProps }: DateRowProps): ReactNode {
  const { formatLongDate } = useDateFormatter();
  return (
    <PropertyRow
      {...rowProps}
      value={date && formatLongDate(date)}
      sheet={
        <DateSheet
          title={rowProps.title}
          selectedDate={date}
          onSelect={onChange}
          onClear={onClear}
        />
      }
    />
  );
}
