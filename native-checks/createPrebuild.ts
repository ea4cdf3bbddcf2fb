import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { getPrebuildPath, runInPrebuild } from './prebuild';
import { listProjectFiles, PROJECT_DIRECTORY } from './projectFiles';

/** Generates both native projects once for all test files. Prebuild edits its project, hence a copy. */
export default function createPrebuild(): void {
  process.env.PREBUILD_DIRECTORY = mkdtempSync(join(tmpdir(), 'daybraid-prebuild-'));
  for (const path of listProjectFiles())
    cpSync(join(PROJECT_DIRECTORY, path), getPrebuildPath(path));
  symlinkSync(join(PROJECT_DIRECTORY, 'node_modules'), getPrebuildPath('node_modules'));
  runInPrebuild('expo', ['prebuild', '--no-install']);
}
