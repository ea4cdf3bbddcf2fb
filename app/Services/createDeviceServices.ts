import { createDeviceBilling } from './Billing/createDeviceBilling';
import { deviceClock } from './Clock/deviceClock';
import { createDeviceCommandQueue } from './CommandQueue/createDeviceCommandQueue';
import { expoDeviceCalendar } from './DeviceCalendar/expoDeviceCalendar';
import { expoDeviceReminders } from './DeviceReminders/expoDeviceReminders';
import { deviceFiles } from './Files/deviceFiles';
import { deviceHaptics } from './Haptics/deviceHaptics';
import { DeviceInkCanvas } from './InkCanvas/DeviceInkCanvas';
import { DeviceKeyListener } from './KeyListener/DeviceKeyListener';
import { createDeviceKeyValueStore } from './KeyValueStore/createDeviceKeyValueStore';
import { deviceNetwork } from './Network/deviceNetwork';
import { createDeviceNotifier } from './Notifier/createDeviceNotifier';
import type { Services } from './Services';
import { createDeviceSnapshotPublisher } from './SnapshotPublisher/createDeviceSnapshotPublisher';
import { createDeviceDatabaseFile } from './SqlDatabase/createDeviceDatabaseFile';
import { DeviceStyledTextInput } from './StyledTextInput/DeviceStyledTextInput';
import { createDeviceSyncTransport } from './SyncTransport/createDeviceSyncTransport';
import { deviceSystem } from './System/deviceSystem';
import { DeviceTimePicker } from './TimePicker/DeviceTimePicker';

export function createDeviceServices(storageName: string): Services {
  const keyValueStore = createDeviceKeyValueStore(storageName);
  return {
    databaseFile: createDeviceDatabaseFile(`${storageName}.db`),
    keyValueStore,
    billing: createDeviceBilling(keyValueStore, deviceClock),
    notifier: createDeviceNotifier(keyValueStore, deviceClock),
    commandQueue: createDeviceCommandQueue(deviceClock),
    snapshotPublisher: createDeviceSnapshotPublisher(deviceClock),
    clock: deviceClock,
    deviceCalendar: expoDeviceCalendar,
    deviceReminders: expoDeviceReminders,
    files: deviceFiles,
    haptics: deviceHaptics,
    network: deviceNetwork,
    syncTransport: createDeviceSyncTransport(keyValueStore),
    system: deviceSystem,
    InkCanvas: DeviceInkCanvas,
    KeyListener: DeviceKeyListener,
    StyledTextInput: DeviceStyledTextInput,
    TimePicker: DeviceTimePicker,
  };
}
