import { act, fireEvent, screen } from '@testing-library/react-native';

import type { TestServices } from './createTestServices';
import { parseInstant } from './factories';

/** Longer than any animation or autosave delay. */
const INTERACTION_DURATION_MS = 600;

export async function advanceTime(durationMs: number) {
  await act(async () => undefined);
  await act(async () => jest.advanceTimersByTime(durationMs));
}

/** Presses the one visible control that has `name` as its label, or else as its text. */
export async function pressControl(name: string | RegExp) {
  fireEvent.press(screen.queryByLabelText(name) ?? screen.getByText(name));
  await advanceTime(INTERACTION_DURATION_MS);
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(INTERACTION_DURATION_MS);
}

export async function captureText(text: string) {
  await pressControl('Capture');
  await typeText('New task', text);
  await pressControl('Add to Inbox');
}

/** Leaves the app and returns to it, at `localDateTime` if that is given. */
export async function returnToApp(services: TestServices, localDateTime?: string) {
  await act(async () => services.system.setForeground(false));
  if (localDateTime) services.clock.setNow(parseInstant(localDateTime));
  await act(async () => services.system.setForeground(true));
  await advanceTime(INTERACTION_DURATION_MS);
}
