import plist from '@expo/plist';

import { readPrebuildFile } from './prebuild';

const infoPlist = plist.parse(readPrebuildFile('ios/Daybraid/Info.plist'));

test.each(['NSCalendarsFullAccessUsageDescription', 'NSRemindersFullAccessUsageDescription'])(
  '%s explains the access',
  (key) => {
    expect(infoPlist[key]).toMatch(/^Daybraid .+\.$/);
  },
);

test('the app asks for no access to the camera, microphone, photos, contacts or location', () => {
  expect(
    Object.keys(infoPlist).filter((key) =>
      /^NS(Camera|Microphone|Photo|Contacts|Location|UserTracking)/.test(key),
    ),
  ).toEqual([]);
});

test('the app adopts the scene life cycle', () => {
  expect(
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication,
  ).toHaveLength(1);
});

test('pods are built for iOS 17', () => {
  expect(JSON.parse(readPrebuildFile('ios/Podfile.properties.json'))['ios.deploymentTarget']).toBe(
    '17.0',
  );
});

test('the app is signed by the team in DAYBRAID_APPLE_TEAM_ID', () => {
  expect(readPrebuildFile('ios/Daybraid.xcodeproj/project.pbxproj')).toMatch(
    /DEVELOPMENT_TEAM = "?TESTTEAMID"?;/,
  );
});
