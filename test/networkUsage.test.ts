import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const SOURCE_DIRECTORIES = ['app', 'modules', 'native', 'targets'];

function listSourceFiles(extensionPattern) {
  return SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((path) => join(directory, path)),
  ).filter((path) => extensionPattern.test(path) && !path.includes('.test.'));
}

// Sync and billing use system services: CloudKit, document providers, StoreKit and Google Play.
test.each([
  [
    'TypeScript',
    /\.tsx?$/,
    /\bfetch\(|XMLHttpRequest|WebSocket|EventSource|sendBeacon|(down|up)load(File)?Async|\b(uri|src)\W+https?:/,
  ],
  ['Swift', /\.swift$/, /URLSession|URLRequest|NWConnection|AsyncImage|WKWebView/],
  ['Kotlin', /\.kt$/, /\bjavax?\.net\.|android\.net\.http|okhttp|DownloadManager|WebView/],
])('no %s source uses a network API', (_language, extensionPattern, networkApiPattern) => {
  const paths = listSourceFiles(extensionPattern);

  expect(paths).not.toHaveLength(0);
  expect(paths.filter((path) => networkApiPattern.test(readFileSync(path, 'utf8')))).toEqual([]);
});
