import type { ComponentType, ReactNode } from 'react';

import type { Theme } from '@Constants/theme';
import type { ClockTime } from '@Domain/Time/instant';

export interface TimePickerProps {
  value: ClockTime;
  onChange: (value: ClockTime) => void;
  accessibilityLabel: string;
  uses24HourClock: boolean;
  theme: Theme;
  /** The closed state, for platforms whose picker has none of its own. */
  children: ReactNode;
}

export type TimePicker = ComponentType<TimePickerProps>;
