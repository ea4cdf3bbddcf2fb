import { pressControl } from './userActions';

/** Navigates from a tab to Settings, and presses the row that has `name` as its label. */
export async function openSettingsRow(name: string | RegExp) {
  await pressControl('Browse');
  await pressControl('Settings');
  await pressControl(name);
}
