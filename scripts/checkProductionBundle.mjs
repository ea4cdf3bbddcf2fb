// Exports the production entry as Hermes bytecode, and checks which sources each bundle contains.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'dist';
const DEVELOPMENT_SOURCE = /^\/(dev|test|bench|e2e)\/|\/node_modules\/(sql\.js|react-native-web)\//;

function readJson(relativePath) {
  return JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/${relativePath}`, 'utf8'));
}

execSync(
  `npx expo export --platform ios --platform android --source-maps --output-dir ${OUTPUT_DIRECTORY}`,
  { stdio: 'inherit' },
);

for (const platform of ['ios', 'android']) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);
  assert.match(bundle, /\.hbc$/);
  assert.ok(
    sources.includes('/app/Services/createDeviceServices.ts'),
    `${bundle} lacks the device services`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} modules, none from development code`);
}
