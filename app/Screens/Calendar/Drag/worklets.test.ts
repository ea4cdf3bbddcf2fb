import { transformFileSync } from '@babel/core';

// A worklet that calls a JavaScript-thread function crashes on a phone, but runs in Jest and in a
// browser. This test reads the code that the Babel plugin compiles for the UI thread.
const WORKLET_FILES = [
  '@Components/TimeGrid/gridMetrics',
  '@Domain/CalendarGrid/dragGeometry',
  '../Components/PeriodTransition',
  './DraggedCard',
  './SlotPreview',
  './useAutoScroll',
  './useDropTarget',
  './useTaskDrag',
];
const UI_THREAD_CALLEE = /^(measure|scrollTo|scheduleOnRN|(Math|JSON)\.\w+|\w+\.(get|set))$/;
const KEYWORDS = ['if', 'return', 'function'];

function compileWorklets(modulePath) {
  const { code } = transformFileSync(require.resolve(modulePath));
  return [...code.matchAll(/code: ?"function (\w+?)_?[A-Za-z]+Tsx?\d+(\(.*?)",/g)].map(
    ([, name, body]) => ({
      name,
      callees: [...body.matchAll(/([\w.]+)\(/g)].map(([, callee]) => callee),
    }),
  );
}

test('the calendar’s worklets call only functions that exist on the UI thread', () => {
  const worklets = WORKLET_FILES.flatMap(compileWorklets);
  const knownNames = [...KEYWORDS, ...worklets.map(({ name }) => name)];
  const callees = worklets.flatMap((worklet) => worklet.callees);

  expect(callees).toContain('scheduleOnRN');
  expect(
    callees.filter((callee) => !UI_THREAD_CALLEE.test(callee) && !knownNames.includes(callee)),
  ).toEqual([]);
});
