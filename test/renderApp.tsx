import { render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { createAppRuntime, type AppRuntime } from '@Background/appRuntime';
import { handleNotificationPresses } from '@Background/Notifications/handleNotificationPresses';
import { queryRecords } from '@Database/recordQueries';
import type { RecordType } from '@Domain/Records/recordTypes';
import { DeviceStyledTextInput } from '@Services/StyledTextInput/DeviceStyledTextInput';
import type { TimePickerProps } from '@Services/TimePicker/TimePicker';

import { createTestServices, type TestOptions, type TestServices } from './createTestServices';
import { advanceTime } from './userActions';
import { App } from '../app/App';

/** Tests pick a time with `typeText(label, 'HH:mm')`. */
function TextTimePicker({ value, onChange, accessibilityLabel }: TimePickerProps) {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}

/** Renders the real app on existing `services`. */
export async function startApp(services: TestServices) {
  const runtime = createAppRuntime({
    ...services,
    StyledTextInput: DeviceStyledTextInput,
    TimePicker: TextTimePicker,
  });
  handleNotificationPresses(services.notifier, () => runtime);
  render(<App runtime={runtime} />);
  await advanceTime(0);
  return {
    runtime,
    services,
    /** Reads the stored records of `type` from SQLite, without tombstones. */
    readRecords: <Type extends RecordType>(type: Type) =>
      queryRecords(runtime.database, type, 'WHERE is_deleted = 0 ORDER BY rowid'),
  };
}

export async function renderApp(options?: TestOptions) {
  return startApp(await createTestServices(options));
}

/** Simulates the end of the process: only storage and the other services remain. */
export function killApp({ runtime }: { runtime: AppRuntime }) {
  screen.unmount();
  runtime.stopBackgroundTasks();
}

export function restartApp(app: { runtime: AppRuntime; services: TestServices }) {
  killApp(app);
  return startApp(app.services);
}
