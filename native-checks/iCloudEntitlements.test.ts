import plist from '@expo/plist';

import { readPrebuildFile } from './prebuild';

test('the app is entitled to its default CloudKit container', () => {
  expect(plist.parse(readPrebuildFile('ios/Daybraid/Daybraid.entitlements'))).toMatchObject({
    'com.apple.developer.icloud-container-identifiers': ['iCloud.app.daybraid'],
    'com.apple.developer.icloud-services': ['CloudKit'],
  });
});
