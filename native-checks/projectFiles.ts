import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_DIRECTORY = join(__dirname, '..');

const GENERATED_PATH =
  /^(android|ios|screenshots|test-results)$|(^|\/)(\.[^/]*|node_modules|dist)$/;

function listFiles(directory: string): string[] {
  return readdirSync(join(PROJECT_DIRECTORY, directory), { withFileTypes: true }).flatMap(
    (entry) => {
      const path = join(directory, entry.name);
      if (GENERATED_PATH.test(path)) return [];
      return entry.isDirectory() ? listFiles(path) : path;
    },
  );
}

/** Returns paths relative to the project, without hidden, installed and generated files. */
export function listProjectFiles(pathPattern = /./): string[] {
  return listFiles('').filter((path) => pathPattern.test(path));
}

export function readProjectFile(path: string): string {
  return readFileSync(join(PROJECT_DIRECTORY, path), 'utf8');
}
