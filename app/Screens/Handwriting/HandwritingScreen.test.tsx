import { act, fireEvent, screen } from '@testing-library/react-native';
import { G, Path } from 'react-native-svg';

import { createInk } from '@dev/Scenarios/sampleInk';
import { parseInkDocument } from '@Domain/Ink/inkDocument';
import { DeviceInkCanvas } from '@Services/InkCanvas/DeviceInkCanvas';
import { commitChanges } from '@Store/commitChanges';
import { createTestServices, type TestOptions } from '@test/createTestServices';
import { createTask } from '@test/factories';
import { failNextWrite } from '@test/failNextWrite';
import { mockInjectJavaScript } from '@test/NativeMocks/WebView';
import { restartApp, startApp } from '@test/renderApp';
import { advanceTime, pressControl } from '@test/userActions';
import { setWindowSize } from '@test/windowSizes';

/** A horizontal line from (10, 50) to (90, 50). */
const BLUE_STROKE = { color: 'blue', points: '40,200 320,0' };

function createData(strokes = [BLUE_STROKE]) {
  return JSON.stringify({ version: 1, width: 200, height: 200, strokes });
}

const getViewport = () => screen.getByLabelText(/^Handwriting, /);
const getCanvasHtml = () => screen.getByTestId('webView').props.source.html;

function resizeViewport(width = 400, height = 300) {
  fireEvent(getViewport(), 'layout', { nativeEvent: { layout: { width, height } } });
}

function postCanvasMessage(data: string) {
  screen.getByTestId('webView').props.onMessage({ nativeEvent: { data } });
}

function postLine(y: number, isStylus = false) {
  postCanvasMessage(JSON.stringify({ points: [10, 90].map((x) => ({ x, y })), isStylus }));
}

async function drawLine(y: number, { isStylus = false } = {}) {
  act(() => postLine(y, isStylus));
  await advanceTime(0);
}

async function openTask(data?: string, options?: TestOptions) {
  const records = {
    task: [createTask({ id: 'report', title: 'Report', status: 'next' })],
    ink: data === undefined ? [] : [createInk('report', data)],
  };
  const services = await createTestServices({ records, ...options });
  const app = await startApp({ ...services, InkCanvas: DeviceInkCanvas });
  await pressControl('Report');
  const readData = () => app.readRecords('ink')[0].data;
  return { ...app, readData, readStrokes: () => parseInkDocument(readData())?.strokes };
}

async function openEditor(data?: string) {
  const app = await openTask(data);
  await pressControl(data === undefined ? 'Handwriting' : 'Edit handwriting');
  resizeViewport();
  fireEvent(screen.getByTestId('webView'), 'loadEnd');
  return app;
}

test('saves a stroke in the selected color', async () => {
  const { readStrokes } = await openEditor();

  await pressControl('Blue pen');
  await drawLine(50);

  expect(mockInjectJavaScript).toHaveBeenCalledWith('changePenColor("#0468B0");true;');
  expect(readStrokes()).toEqual([BLUE_STROKE]);
});

test('shows ink from the tablet’s inline editor at phone size after a restart', async () => {
  setWindowSize('tabletLandscape');
  const app = await openTask();
  resizeViewport();
  await drawLine(50);

  act(() => setWindowSize('phone'));
  await restartApp(app);
  await pressControl('Report');

  expect(screen.getByLabelText('Handwriting, 1 stroke')).toBeOnTheScreen();
});

test('keeps two strokes that end before the next render', async () => {
  const { readStrokes } = await openEditor();

  await act(async () => [50, 100].forEach((y) => postLine(y)));

  expect(readStrokes()).toHaveLength(2);
});

test('erases only the touched stroke', async () => {
  const { readStrokes } = await openEditor(createData());
  await drawLine(100);

  await pressControl('Eraser');
  await drawLine(103);

  expect(readStrokes()).toEqual([BLUE_STROKE]);
});

test('undoes Clear and then a stroke', async () => {
  const { readData } = await openEditor(createData());
  await drawLine(100);
  await pressControl('Clear handwriting');
  expect(readData()).toBe('');

  await pressControl('Undo handwriting');
  await pressControl('Undo handwriting');

  expect(readData()).toBe(createData());
});

test('does not undo a change from another device', async () => {
  const { runtime, readRecords } = await openEditor();
  await drawLine(100);
  const [ink] = readRecords('ink');
  const record = { ...ink, data: createData(), updatedAt: ink.updatedAt + 1 };

  await act(async () => commitChanges(runtime, [{ type: 'ink', record }], 'remote'));

  expect(screen.getByLabelText('Undo handwriting')).toBeDisabled();
});

test('refuses a stroke past the size limit and keeps the earlier ones', async () => {
  const data = createData([{ color: 'blue', points: `0,0${' 0,0'.repeat(62_475)}` }]);
  const { readData } = await openEditor(data);

  await drawLine(100);

  expect(screen.getByText(/holds up to 250 KB of handwriting/)).toBeOnTheScreen();
  expect(readData()).toBe(data);
});

test('reports a failed save', async () => {
  const { runtime } = await openEditor(createData());
  failNextWrite(runtime);

  await drawLine(100);

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

test('opens a task whose ink is unreadable, and keeps that ink', async () => {
  const { readData } = await openTask('{"version":2');

  expect(screen.getByLabelText('Title')).toHaveTextContent('Report');
  expect(screen.getByText('Can’t show handwriting')).toBeOnTheScreen();
  expect(readData()).toBe('{"version":2');
});

test('passes only the pen to the WebView, and no stored ink', async () => {
  mockInjectJavaScript.mockClear();

  await openEditor(createData());

  expect(getCanvasHtml()).not.toContain(BLUE_STROKE.points);
  expect(mockInjectJavaScript.mock.calls.flat()).toEqual([
    'changePenColor("#202324");true;',
    'changePenSize(1.25,1.25);true;',
  ]);
});

test('does not reload the WebView after the first stylus stroke', async () => {
  await openEditor();
  const initialHtml = getCanvasHtml();

  await drawLine(50, { isStylus: true });

  expect(getCanvasHtml()).toBe(initialHtml);
});

test('starts later canvases with palm rejection until the user allows a finger', async () => {
  await openEditor();
  await drawLine(50, { isStylus: true });
  await pressControl('Minimize');

  await pressControl('Edit handwriting');
  resizeViewport();
  expect(getCanvasHtml()).toContain('let isStylusOnly = true');

  await pressControl('Draw with a finger');
  expect(getCanvasHtml()).toContain('let isStylusOnly = false');
});

test('does not scroll the task while the inline canvas is touched', async () => {
  setWindowSize('tabletLandscape');
  await openTask();
  resizeViewport();
  const isScrollLocked = () =>
    screen
      .UNSAFE_queryAllByProps({ keyboardDismissMode: 'interactive' })
      .some((scrollView) => scrollView.props.scrollEnabled === false);

  act(() => postCanvasMessage('BEGIN'));
  expect(isScrollLocked()).toBe(true);

  act(() => postCanvasMessage('END'));
  expect(isScrollLocked()).toBe(false);
});

test('scales the strokes down to fit a smaller viewport', async () => {
  await openEditor(createData());

  resizeViewport(100, 300);

  expect(getViewport().findByProps({ transform: 'scale(0.5)' }).type).toBe(G);
});

test('draws the standard pen in white in the dark theme', async () => {
  const data = createData([{ ...BLUE_STROKE, color: 'standard' }]);
  await openTask(data, { settings: { theme: 'dark' } });

  resizeViewport();

  expect(getViewport().findAllByType(Path).at(-1).props.stroke).toBe('#FFFFFF');
});
