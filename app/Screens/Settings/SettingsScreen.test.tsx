import { screen } from '@testing-library/react-native';

import { createInterval } from '@test/factories';
import { renderApp, restartApp } from '@test/renderApp';
import { captureText, pressControl } from '@test/userActions';

async function openSettings() {
  const app = await renderApp({ eventFixture: 'morning' });
  await pressControl('Browse');
  await pressControl('Settings');
  return app;
}

test('the dark theme also sets the root background', async () => {
  const { services } = await openSettings();

  await pressControl('Dark');

  expect(services.system.windowBackgroundColor).toBe('#242728');
});

test('the accent color applies after a restart', async () => {
  const app = await openSettings();
  await pressControl('Teal');

  await restartApp(app);

  expect(screen.getByLabelText('Capture')).toHaveStyle({ backgroundColor: '#087F8C' });
});

test('the default duration sets the length of a captured slot', async () => {
  const { readRecords } = await openSettings();
  await pressControl(/^Default duration/);
  await pressControl('45 min');

  await captureText('gym 2pm');

  expect(readRecords('task')).toMatchObject([createInterval('14:00', '14:45')]);
});

test('hiding a calendar removes its events from Today', async () => {
  await openSettings();
  await pressControl('Visible calendars');

  await pressControl('Work');
  await pressControl('Back');
  await pressControl('Back');
  await pressControl('Today');

  expect(screen.queryByText('Workshop')).toBeNull();
});
