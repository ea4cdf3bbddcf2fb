import { createDeviceBilling } from './Billing/createDeviceBilling';
import { deviceClock } from './Clock/deviceClock';
import { expoDeviceCalendar } from './DeviceCalendar/expoDeviceCalendar';
import { expoDeviceReminders } from './DeviceReminders/expoDeviceReminders';
import { deviceFiles } from './Files/deviceFiles';
import { deviceHaptics } from './Haptics/deviceHaptics';
import { createDeviceKeyValueStore } from './KeyValueStore/createDeviceKeyValueStore';
import { deviceNetwork } from './Network/deviceNetwork';
import { createDeviceNotifier } from './Notifier/createDeviceNotifier';
import type { Services } from './Services';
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
    clock: deviceClock,
    deviceCalendar: expoDeviceCalendar,
    deviceReminders: expoDeviceReminders,
    files: deviceFiles,
    haptics: deviceHaptics,
    network: deviceNetwork,
    syncTransport: createDeviceSyncTransport(keyValueStore),
    system: deviceSystem,
    StyledTextInput: DeviceStyledTextInput,
    TimePicker: DeviceTimePicker,
  };
}
