import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@Components/Base/Button';
import { Chip } from '@Components/Base/Chip';
import { ChipRow } from '@Components/Base/ChipRow';
import { MonthGrid } from '@Components/Calendar/MonthGrid';
import { MonthStepper } from '@Components/Calendar/MonthStepper';
import { HorizontalSwipe } from '@Components/Layout/HorizontalSwipe';
import { SheetHeader } from '@Components/Overlays/SheetHeader';
import { useSheet } from '@Contexts/SheetContext';
import { getDatePresets } from '@Domain/Time/datePresets';
import { addMonths, type LocalDate } from '@Domain/Time/localDate';
import { useToday } from '@Hooks/useTime';

const PRESETS = [
  { name: 'today', label: 'Today' },
  { name: 'tomorrow', label: 'Tomorrow' },
  { name: 'weekend', label: 'Weekend' },
  { name: 'nextWeek', label: 'Next week' },
] as const;

interface DateSheetProps {
  title: string;
  subtitle?: string;
  selectedDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
  onClear?: () => void;
}

export function DateSheet({
  title,
  subtitle,
  selectedDate,
  onSelect,
  onClear,
}: DateSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const today = useToday();
  const [monthDate, setMonthDate] = useState(selectedDate ?? today);
  const presetDates = getDatePresets(today);

  function selectDate(date: LocalDate): void {
    closeSheet();
    onSelect(date);
  }

  function clearDate(): void {
    closeSheet();
    onClear?.();
  }

  return (
    <>
      <SheetHeader title={title} subtitle={subtitle} />
      <ChipRow isScrollable>
        {PRESETS.map(({ name, label }) => (
          <Chip
            key={name}
            label={label}
            isSelected={presetDates[name] === selectedDate}
            onPress={() => selectDate(presetDates[name])}
          />
        ))}
      </ChipRow>
      <HorizontalSwipe
        style={styles.month}
        onSwipe={(monthOffset) => setMonthDate(addMonths(monthDate, monthOffset))}
      >
        <MonthStepper monthDate={monthDate} onChange={setMonthDate} />
        <MonthGrid monthDate={monthDate} selectedDate={selectedDate} onSelect={selectDate} />
      </HorizontalSwipe>
      {onClear && selectedDate !== undefined && (
        <Button label="Remove date" variant="destructive" onPress={clearDate} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Fits six weeks, so the month buttons do not move between months.
  month: { minHeight: 324 },
});
