import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY } from './projectFiles';

/** Test values for the owner's settings. */
const OWNER_ENVIRONMENT = {
  DAYBRAID_APPLE_TEAM_ID: 'TESTTEAMID',
  DAYBRAID_YEARLY_PRODUCT_ID: 'test.yearly',
  DAYBRAID_MONTHLY_PRODUCT_ID: 'test.monthly',
  DAYBRAID_PRIVACY_POLICY_URL: 'https://example.com/privacy',
  DAYBRAID_TERMS_OF_USE_URL: 'https://example.com/terms',
};

/** Resolves `path` in the temporary copy of the project, which has `ios/` and `android/`. */
export function getPrebuildPath(path = ''): string {
  const directory = process.env.PREBUILD_DIRECTORY;
  if (!directory) throw new Error('PREBUILD_DIRECTORY is not set; run `npm run test:native`');
  return join(directory, path);
}

export function readPrebuildFile(path: string): string {
  return readFileSync(getPrebuildPath(path), 'utf8');
}

/** Runs an executable of `node_modules/.bin` in the temporary copy, and returns its output. */
export function runInPrebuild(executable: string, commandArguments: string[]): string {
  return execFileSync(join(PROJECT_DIRECTORY, 'node_modules/.bin', executable), commandArguments, {
    cwd: getPrebuildPath(),
    encoding: 'utf8',
    env: {
      ...process.env,
      ...OWNER_ENVIRONMENT,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
