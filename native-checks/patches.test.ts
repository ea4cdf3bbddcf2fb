import { spawnSync } from 'node:child_process';

import { readPrebuildFile } from './prebuild';
import { listProjectFiles, PROJECT_DIRECTORY } from './projectFiles';

test.each(listProjectFiles(/^patches\//))('%s is applied', (path) => {
  const result = spawnSync('git', ['apply', '--reverse', '--check', path], {
    cwd: PROJECT_DIRECTORY,
  });

  expect(result.status).toBe(0);
});

test('the share extension is generated from the patched template', () => {
  expect(readPrebuildFile('ios/DaybraidInbox/ShareViewController.swift')).toContain(
    'func handleTextsAndUrls',
  );
});
