import { render } from '@testing-library/react-native';
import { useKeyEventListener } from 'expo-key-event';
import { TextInput } from 'react-native';

import { advanceTime } from '@test/userActions';

import { DeviceKeyListener } from './DeviceKeyListener';

jest.mock('expo-key-event', () => ({ useKeyEventListener: jest.fn(() => ({})) }));

async function setFocusedInput(input) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  await advanceTime(300);
}

function isListening() {
  const [, options] = jest.mocked(useKeyEventListener).mock.lastCall;
  return options.listenOnMount;
}

test.each(['metaKey', 'ctrlKey'])('reports %s as the command modifier', (modifier) => {
  const onKeyPress = jest.fn();
  render(<DeviceKeyListener onKeyPress={onKeyPress} />);
  const [listener] = jest.mocked(useKeyEventListener).mock.lastCall;

  listener({ key: 'Enter', eventType: 'press', [modifier]: true });

  expect(onKeyPress.mock.calls).toMatchObject([[{ code: 'Enter', hasCommandModifier: true }]]);
});

test('listens only while no text input has the focus', async () => {
  render(<DeviceKeyListener onKeyPress={jest.fn()} />);

  await setFocusedInput({});
  expect(isListening()).toBe(false);

  await setFocusedInput(null);
  expect(isListening()).toBe(true);
});
