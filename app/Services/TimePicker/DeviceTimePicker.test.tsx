import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createTheme } from '@Constants/theme';

import { DeviceTimePicker } from './DeviceTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the props of the native picker. */
function openPicker(props) {
  render(
    <DeviceTimePicker
      accessibilityLabel="Time"
      theme={createTheme('light', 'indigo')}
      {...props}
    />,
  );
  if (Platform.OS === 'ios') return DateTimePicker.mock.lastCall[0];
  fireEvent.press(screen.getByLabelText('Time'));
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('opens at the given time', () => {
  expect(openPicker({ value: '07:30' }).value.toTimeString()).toMatch(/^07:30:00/);
});

test('reports the picked time as HH:mm', () => {
  const onChange = jest.fn();

  openPicker({ value: '07:30', onChange }).onValueChange({}, new Date('2027-03-10T21:05'));

  expect(onChange).toHaveBeenCalledWith('21:05');
});
