import type { Billing } from './Billing/Billing';
import type { Clock } from './Clock/Clock';
import type { CommandQueue } from './CommandQueue/CommandQueue';
import type { DeviceCalendar } from './DeviceCalendar/DeviceCalendar';
import type { DeviceReminders } from './DeviceReminders/DeviceReminders';
import type { Files } from './Files/Files';
import type { Haptics } from './Haptics/Haptics';
import type { InkCanvas } from './InkCanvas/InkCanvas';
import type { KeyListener } from './KeyListener/KeyListener';
import type { KeyValueStore } from './KeyValueStore/KeyValueStore';
import type { Network } from './Network/Network';
import type { Notifier } from './Notifier/Notifier';
import type { SnapshotPublisher } from './SnapshotPublisher/SnapshotPublisher';
import type { DatabaseFile } from './SqlDatabase/SqlDatabase';
import type { StyledTextInput } from './StyledTextInput/StyledTextInput';
import type { SyncTransport } from './SyncTransport/SyncTransport';
import type { System } from './System/System';
import type { TimePicker } from './TimePicker/TimePicker';

/** Every device capability that the app uses. The entry point selects the implementations. */
export interface Services {
  databaseFile: DatabaseFile;
  keyValueStore: KeyValueStore;
  clock: Clock;
  billing: Billing;
  notifier: Notifier;
  commandQueue: CommandQueue;
  snapshotPublisher: SnapshotPublisher;
  deviceCalendar: DeviceCalendar;
  deviceReminders: DeviceReminders;
  files: Files;
  haptics: Haptics;
  network: Network;
  syncTransport: SyncTransport;
  system: System;
  InkCanvas: InkCanvas;
  KeyListener: KeyListener;
  StyledTextInput: StyledTextInput;
  TimePicker: TimePicker;
}
