import fc from 'fast-check';

import { addStroke, calculateScale, eraseStrokes } from './editStrokes';
import { decodePoints } from './encodedPoints';
import { EMPTY_INK_DOCUMENT, parseInkDocument, serializeInkDocument } from './inkDocument';

const VIEWPORT = { width: 400, height: 300 };
const WIDE_DOCUMENT = { ...EMPTY_INK_DOCUMENT, width: 800, height: 300 };

function createPath(...pairs: [number, number][]) {
  return { points: pairs.map(([x, y]) => ({ x, y })), viewport: VIEWPORT };
}

describe('addStroke', () => {
  test('stores offsets in quarter points', () => {
    const { strokes } = addStroke(EMPTY_INK_DOCUMENT, createPath([10, 20], [12.3, 19]), 'red');

    expect(strokes).toEqual([{ color: 'red', points: '40,80 9,-4' }]);
  });

  test('converts to the coordinates of a document from a larger screen', () => {
    const { strokes } = addStroke(WIDE_DOCUMENT, createPath([100, 50]), 'standard');

    expect(decodePoints(strokes[0].points)).toEqual([{ x: 200, y: 100 }]);
  });

  test('clamps a point outside the viewport to its edge', () => {
    const { strokes } = addStroke(EMPTY_INK_DOCUMENT, createPath([-30, 900]), 'standard');

    expect(decodePoints(strokes[0].points)).toEqual([{ x: 0, y: 300 }]);
  });

  test('does not grow a document past the maximum dimension', () => {
    const widestDocument = { ...EMPTY_INK_DOCUMENT, width: 100_000 };
    const path = { points: [{ x: 0, y: 600 }], viewport: { width: 300, height: 600 } };

    expect(addStroke(widestDocument, path, 'standard').height).toBe(100_000);
  });

  const length = fc.double({ min: 100, max: 1400, noNaN: true });
  const coordinate = fc.double({ min: -100, max: 1500, noNaN: true });
  const pathsArbitrary = fc.array(
    fc.record({
      points: fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1 }),
      viewport: fc.record({ width: length, height: length }),
    }),
    { minLength: 1 },
  );
  const drawPaths = (paths) =>
    paths.reduce((document, path) => addStroke(document, path, 'blue'), EMPTY_INK_DOCUMENT);

  test('never changes the scale of the viewport that is being written on', () => {
    const property = fc.property(pathsArbitrary, ([path, ...earlierPaths]) => {
      const document = drawPaths(earlierPaths);

      expect(calculateScale(addStroke(document, path, 'blue'), path.viewport)).toBeCloseTo(
        calculateScale(document, path.viewport),
        9,
      );
    });
    fc.assert(property, { seed: 1 });
  });

  test('always produces a document that parses back unchanged', () => {
    const property = fc.property(pathsArbitrary, (paths) => {
      const document = drawPaths(paths);

      expect(parseInkDocument(serializeInkDocument(document))).toEqual(document);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('eraseStrokes', () => {
  const lineDocument = addStroke(EMPTY_INK_DOCUMENT, createPath([0, 100], [300, 100]), 'blue');
  const document = addStroke(lineDocument, createPath([50, 200]), 'red');

  test.each([
    ['removes a line that it crosses between samples', createPath([150, 0], [150, 290]), ['red']],
    ['removes a dot next to a tap', createPath([55, 205]), ['blue']],
    ['keeps strokes beyond its radius', createPath([0, 110], [300, 110]), ['blue', 'red']],
  ])('%s', (_title, path, expectedColors) => {
    const { strokes } = eraseStrokes(document, path);

    expect(strokes.map((stroke) => stroke.color)).toEqual(expectedColors);
  });
});
