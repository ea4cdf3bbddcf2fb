import { spawnSync } from 'node:child_process';

import { readPrebuildFile } from './prebuild';
import { listProjectFiles, PROJECT_DIRECTORY } from './projectFiles';

test.each(listProjectFiles(/^patches\//))('%s is applied', (path) => {
  // Some library files have CRLF line endings.
  const result = spawnSync('git', ['apply', '--reverse', '--check', '--ignore-whitespace', path], {
    cwd: PROJECT_DIRECTORY,
  });

  expect(result.status).toBe(0);
});

test('the share extension is generated from the patched template', () => {
  expect(readPrebuildFile('ios/DaybraidInbox/ShareViewController.swift')).toContain(
    'func handleTextsAndUrls',
  );
});
