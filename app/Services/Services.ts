import type { Clock } from './Clock/Clock';
import type { DeviceCalendar } from './DeviceCalendar/DeviceCalendar';
import type { Haptics } from './Haptics/Haptics';
import type { KeyValueStore } from './KeyValueStore/KeyValueStore';
import type { DatabaseFile } from './SqlDatabase/SqlDatabase';
import type { StyledTextInput } from './StyledTextInput/StyledTextInput';
import type { System } from './System/System';
import type { TimePicker } from './TimePicker/TimePicker';

/** Every device capability that the app uses. The entry point selects the implementations. */
export interface Services {
  databaseFile: DatabaseFile;
  keyValueStore: KeyValueStore;
  clock: Clock;
  deviceCalendar: DeviceCalendar;
  haptics: Haptics;
  system: System;
  StyledTextInput: StyledTextInput;
  TimePicker: TimePicker;
}
