// Jest loads the app again for each test file, which takes longer than the tests themselves. A batch
// runs many test files in one module registry.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const DOMAIN_DIRECTORY = path.join(PROJECT_DIRECTORY, 'app/Domain');

/** Returns the batch that runs `filePath`. A file with a module mock needs its own registry. */
function findBatchPath(filePath) {
  if (!/\.test\.tsx?$/.test(filePath)) return undefined;
  if (readFileSync(filePath, 'utf8').includes('jest.mock(')) return undefined;
  if (filePath.endsWith('.tsx')) return path.join(__dirname, 'screens.batch.tsx');
  if (filePath.startsWith(DOMAIN_DIRECTORY)) return path.join(__dirname, 'domain.batch.ts');
  return path.join(__dirname, 'runtime.batch.ts');
}

function listBatchMembers(batchPath) {
  return ['app', 'test']
    .map((name) => path.join(PROJECT_DIRECTORY, name))
    .flatMap((root) => readdirSync(root, { recursive: true }).map((name) => path.join(root, name)))
    .filter((filePath) => findBatchPath(filePath) === batchPath)
    .sort();
}

module.exports = { findBatchPath, listBatchMembers };
