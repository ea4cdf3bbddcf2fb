import { act, screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@test/renderApp';
import { readCloudTitles } from '@test/sync/syncDevices';
import { captureText, pressControl } from '@test/userActions';

const TITLES = ['buy milk', 'call the bank', 'renew passport'];

test('three items captured offline survive a restart and sync after reconnecting', async () => {
  const app = await renderApp({ networkState: 'offline' });
  const { network, syncTransport } = app.services;

  for (const title of TITLES) await captureText(title);
  await restartApp(app);
  await pressControl('Inbox');

  for (const title of TITLES) expect(screen.getByText(title)).toBeOnTheScreen();
  expect(readCloudTitles(syncTransport.account)).toEqual([]);

  await act(async () => network.setOnline(true));

  expect(readCloudTitles(syncTransport.account)).toEqual(TITLES);
});
