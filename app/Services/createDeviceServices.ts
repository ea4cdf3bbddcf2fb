import { deviceClock } from './Clock/deviceClock';
import { expoDeviceCalendar } from './DeviceCalendar/expoDeviceCalendar';
import { deviceHaptics } from './Haptics/deviceHaptics';
import { createDeviceKeyValueStore } from './KeyValueStore/createDeviceKeyValueStore';
import type { Services } from './Services';
import { createDeviceDatabaseFile } from './SqlDatabase/createDeviceDatabaseFile';
import { DeviceStyledTextInput } from './StyledTextInput/DeviceStyledTextInput';
import { deviceSystem } from './System/deviceSystem';
import { DeviceTimePicker } from './TimePicker/DeviceTimePicker';

export function createDeviceServices(storageName: string): Services {
  return {
    databaseFile: createDeviceDatabaseFile(`${storageName}.db`),
    keyValueStore: createDeviceKeyValueStore(storageName),
    clock: deviceClock,
    deviceCalendar: expoDeviceCalendar,
    haptics: deviceHaptics,
    system: deviceSystem,
    StyledTextInput: DeviceStyledTextInput,
    TimePicker: DeviceTimePicker,
  };
}
