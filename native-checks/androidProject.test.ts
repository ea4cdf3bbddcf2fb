import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';

import { getPrebuildPath, readPrebuildFile } from './prebuild';

const { getMainActivityOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

function readManifest(projectDirectory = 'android/app') {
  return readAndroidManifestAsync(
    getPrebuildPath(`${projectDirectory}/src/main/AndroidManifest.xml`),
  );
}

async function listPermissions({ isRemoved }) {
  const { manifest } = await readManifest();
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

test.each([
  ['android.intent.action.SEND', { 'android:mimeType': 'text/plain' }],
  ['android.intent.action.VIEW', { 'android:scheme': 'daybraid' }],
])('the main activity receives %s with %j', async (actionName, expectedData) => {
  const filter = getMainActivityOrThrow(await readManifest())['intent-filter'].find(
    ({ action }) => action[0].$['android:name'] === actionName,
  );

  expect(filter.data).toContainEqual({ $: expectedData });
  expect(filter.category).toContainEqual({
    $: { 'android:name': 'android.intent.category.DEFAULT' },
  });
});

test('a share reaches the running activity instead of creating a second one', async () => {
  expect(getMainActivityOrThrow(await readManifest()).$['android:launchMode']).toBe('singleTask');
});

test('the main activity clears a repeated intent before any listener reads it', () => {
  expect(readPrebuildFile('android/app/src/main/java/app/daybraid/MainActivity.kt')).toMatch(
    /clearRepeatedIntent\(this, savedInstanceState\).*super\.onCreate\(/s,
  );
});

test.each(['Agenda', 'Routines'])(
  'the %s widget has a receiver that updates every 30 minutes',
  async (name) => {
    const { manifest } = await readManifest();

    expect(manifest.application[0].receiver.map(({ $ }) => $['android:name'])).toContain(
      `.widget.${name}`,
    );
    expect(
      readPrebuildFile(`android/app/src/main/res/xml/widgetprovider_${name.toLowerCase()}.xml`),
    ).toContain('android:updatePeriodMillis="1800000"');
  },
);

test.each(['FunnelDisplay_500Medium', 'FunnelDisplay_600SemiBold', 'Ionicons'])(
  'the widget font %s is an asset',
  (fontFamily) => {
    expect(existsSync(getPrebuildPath(`android/app/src/main/assets/fonts/${fontFamily}.ttf`))).toBe(
      true,
    );
  },
);

test.each(['CaptureTileService', 'FocusTileService'])(
  'only the system can bind to %s',
  async (className) => {
    const { manifest } = await readManifest('modules/external-commands/android');

    expect(manifest.application[0].service.map(({ $ }) => $)).toContainEqual(
      expect.objectContaining({
        'android:name': `app.daybraid.externalcommands.${className}`,
        'android:exported': 'true',
        'android:permission': 'android.permission.BIND_QUICK_SETTINGS_TILE',
      }),
    );
  },
);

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
