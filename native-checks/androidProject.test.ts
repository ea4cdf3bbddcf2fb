import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';

import { getPrebuildPath, readPrebuildFile } from './prebuild';

async function listPermissions({ isRemoved }) {
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    getPrebuildPath('android/app/src/main/AndroidManifest.xml'),
  );
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

// Gradle adds the permissions of libraries later, when it merges their manifests.
test('the app manifest requests only the expected permissions', async () => {
  expect(await listPermissions({ isRemoved: false })).toEqual([
    'INTERNET',
    'POST_NOTIFICATIONS',
    'READ_CALENDAR',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test('the storage and overlay permissions are removed', async () => {
  expect(await listPermissions({ isRemoved: true })).toEqual([
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the notification icon is a drawable resource', () => {
  expect(
    existsSync(getPrebuildPath('android/app/src/main/res/drawable/notification_icon.png')),
  ).toBe(true);
});

test('the extra Maven repository contains the Notifee core library', () => {
  const [, json] = readPrebuildFile('android/gradle.properties').match(
    /^android\.extraMavenRepos=(.+)$/m,
  );
  const [{ url }] = JSON.parse(json);

  expect(existsSync(getPrebuildPath(`android/app/${url}/app/notifee/core`))).toBe(true);
});
