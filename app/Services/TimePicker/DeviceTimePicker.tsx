import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform, TouchableOpacity } from 'react-native';

import { toClockTime, toInstant } from '@Domain/Time/instant';

import type { TimePickerProps } from './TimePicker';

/** The native picker takes a `Date`. No time zone has a DST transition on this one. */
const REFERENCE_DATE = '2024-01-20';

export function DeviceTimePicker({
  value,
  onChange,
  accessibilityLabel,
  uses24HourClock,
  theme,
  children,
}: TimePickerProps): ReactNode {
  const pickerProps = {
    mode: 'time',
    value: new Date(toInstant(REFERENCE_DATE, value)),
    onValueChange: (_event: unknown, date: Date) => onChange(toClockTime(date.getTime())),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <TouchableOpacity
        role="button"
        aria-label={accessibilityLabel}
        aria-valuetext={value}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: uses24HourClock })}
      >
        {children}
      </TouchableOpacity>
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      accessibilityLabel={accessibilityLabel}
      accentColor={theme.colors.accentText}
      themeVariant={theme.colorScheme}
    />
  );
}
