import { transformFileSync } from '@babel/core';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// A worklet that calls a JavaScript-thread function crashes on a phone, but runs in Jest and in a
// browser. These tests read the code that the Babel plugin compiles for the UI thread.
const WORKLET_SOURCE =
  /'worklet'|useAnimated(Style|Reaction)|useDerivedValue|useFrameCallback|Gesture\./;
const UI_THREAD_CALLEE =
  /^(measure|scrollTo|scheduleOnRN|clamp|interpolate|with(Timing|Spring)|(Math|JSON)\.\w+|\w+\.(get|set))$/;
const KEYWORDS = ['if', 'return', 'function'];
/** The plugin emits these calls for a worklet inside another one. */
const GENERATED_CALLEE = /^(global\.Error|\w+Tsx?\d+Factory)$/;

const APP_DIRECTORY = path.resolve(__dirname, '../app');
const sourcePaths = readdirSync(APP_DIRECTORY, { recursive: true })
  .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
  .map((name) => path.join(APP_DIRECTORY, name))
  .filter((sourcePath) => {
    const source = readFileSync(sourcePath, 'utf8');
    return WORKLET_SOURCE.test(source) && !source.includes('.runOnJS(true)');
  });

function compileWorklets(sourcePath) {
  const caller = { name: 'metro', engine: 'hermes', supportsReactCompiler: true };
  const { code } = transformFileSync(sourcePath, { caller });
  return [...code.matchAll(/code: ?"function (\w+?)_?[A-Za-z]+Tsx?\d+(\(.*?)",/g)].map(
    ([, name, body]) => ({
      name,
      callees: [...body.matchAll(/([\w.]+)\(/g)].map(([, callee]) => callee),
    }),
  );
}

test('worklets call only functions that exist on the UI thread', () => {
  const worklets = sourcePaths.flatMap(compileWorklets);
  const knownNames = [...KEYWORDS, ...worklets.map(({ name }) => name)];
  const callees = worklets
    .flatMap((worklet) => worklet.callees)
    .filter((callee) => !GENERATED_CALLEE.test(callee));

  expect(callees).toContain('scheduleOnRN');
  expect(
    callees.filter((callee) => !UI_THREAD_CALLEE.test(callee) && !knownNames.includes(callee)),
  ).toEqual([]);
});
