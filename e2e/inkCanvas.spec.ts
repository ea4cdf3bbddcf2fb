import type { CDPSession, Page } from '@playwright/test';
import applicationScript from 'react-native-signature-canvas/h5/js/app';
import signaturePadScript from 'react-native-signature-canvas/h5/js/signature_pad';

import { expect, test } from './previewTest';
import { createCanvasHtml } from '../app/Services/InkCanvas/createCanvasHtml';

// These tests load the page that the device's WebView loads, not the browser stand-in.

/** The values that the library substitutes for default props. */
const TEMPLATE_VALUES = {
  autoClear: 'false',
  trimWhitespace: 'false',
  imageType: 'image/png',
  dataURL: '""',
  penColor: 'black',
  backgroundColor: 'rgba(255,255,255,0)',
  dotSize: 'null',
  minWidth: '0.5',
  maxWidth: '2.5',
  minDistance: '5',
  orientation: 'false',
};

const LINE = [20, 22, 40, 60].map((x) => ({ x, y: 50 }));
const PALM_LINE = [300, 320, 340].map((y) => ({ x: 200, y }));

async function openCanvas(page: Page, { isStylusOnly = false } = {}) {
  const libraryScript = (signaturePadScript + applicationScript).replace(
    /<%(\w+)%>/g,
    (_match, name) => TEMPLATE_VALUES[name],
  );
  await page.setContent(createCanvasHtml(libraryScript, isStylusOnly));
  await page.evaluate(
    'messages = []; ReactNativeWebView = { postMessage: (data) => messages.push(data) }',
  );
  return page.context().newCDPSession(page);
}

async function readStrokes(page: Page) {
  const messages = await page.evaluate<string[]>('messages');
  return messages.filter((data) => data.startsWith('{')).map((data) => JSON.parse(data));
}

function hasPaintedPixels(page: Page) {
  return page.evaluate(
    'canvas.getContext("2d").getImageData(0, 0, canvas.width, canvas.height).data.some(Boolean)',
  );
}

/** Presses the stylus at the first of `points` and moves it along the others. */
async function dragStylus(session: CDPSession, points = LINE) {
  const sendEvent = (type, point) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      pointerType: 'pen',
      button: 'left',
      clickCount: 1,
    });
  await sendEvent('mousePressed', points[0]);
  for (const point of points.slice(1)) await sendEvent('mouseMoved', point);
  return { release: () => sendEvent('mouseReleased', points.at(-1)) };
}

async function dragFinger(session: CDPSession, points = PALM_LINE) {
  const sendEvent = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendEvent('touchStart', [points[0]]);
  for (const point of points.slice(1)) await sendEvent('touchMove', [point]);
  return { release: () => sendEvent('touchEnd', []), cancel: () => sendEvent('touchCancel', []) };
}

test('a finger draws until a stylus has been used', async ({ page }) => {
  const session = await openCanvas(page);

  await (await dragFinger(session)).release();
  await (await dragStylus(session)).release();
  await (await dragFinger(session)).release();

  expect(await readStrokes(page)).toMatchObject([
    { points: PALM_LINE, isStylus: false },
    { points: LINE, isStylus: true },
  ]);
});

test('a palm that lands before the stylus leaves no stroke', async ({ page }) => {
  const session = await openCanvas(page);

  const palm = await dragFinger(session);
  const stylus = await dragStylus(session);
  await palm.release();
  await stylus.release();

  expect(await readStrokes(page)).toMatchObject([{ points: LINE }]);
});

test('a palm that lands during a stroke does not join it', async ({ page }) => {
  const session = await openCanvas(page);

  const stylus = await dragStylus(session);
  await (await dragFinger(session)).release();
  await stylus.release();

  expect(await readStrokes(page)).toMatchObject([{ points: LINE }]);
});

test('an ignored palm reports only its contact', async ({ page }) => {
  const session = await openCanvas(page, { isStylusOnly: true });

  await (await dragFinger(session)).release();

  expect(await page.evaluate('messages')).toEqual(['BEGIN', 'END']);
});

test('a cancelled touch is discarded and the next one draws', async ({ page }) => {
  const session = await openCanvas(page);

  await (await dragFinger(session, LINE)).cancel();
  await (await dragFinger(session)).release();

  expect(await readStrokes(page)).toMatchObject([{ points: PALM_LINE }]);
});

test('a tap is a stroke of one point', async ({ page }) => {
  const session = await openCanvas(page);

  await (await dragStylus(session, [{ x: 30, y: 40 }])).release();

  expect(await readStrokes(page)).toMatchObject([{ points: [{ x: 30, y: 40 }] }]);
});

test('a stroke survives a resize', async ({ page }) => {
  const stylus = await dragStylus(await openCanvas(page));

  await page.setViewportSize({ width: 800, height: 400 });
  await page.waitForFunction('canvas.width === 800');
  await stylus.release();

  expect(await readStrokes(page)).toMatchObject([{ points: LINE }]);
});

test('the canvas shows a stroke in progress and clears it afterwards', async ({ page }) => {
  const stylus = await dragStylus(await openCanvas(page));
  expect(await hasPaintedPixels(page)).toBe(true);

  await stylus.release();

  await expect.poll(() => hasPaintedPixels(page)).toBe(false);
});
