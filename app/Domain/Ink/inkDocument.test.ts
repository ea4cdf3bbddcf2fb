import { createInk } from '@dev/Scenarios/sampleInk';
import { parseRecordChange } from '@Domain/Records/parseRecordChange';

import { parseInkDocument } from './inkDocument';

const STROKE = { color: 'blue', points: '4,8 1,-1' };

function createData(fields: object) {
  return JSON.stringify({ version: 1, width: 100, height: 100, strokes: [STROKE], ...fields });
}

test.each([
  ['truncated JSON', createData({}).slice(0, -5)],
  ['null', 'null'],
  ['a newer version', createData({ version: 2 })],
  ['a width of 0', createData({ width: 0 })],
  ['a stroke without points', createData({ strokes: [{ ...STROKE, points: '' }] })],
  ['markup in points', createData({ strokes: [{ ...STROKE, points: '4,8</script>' }] })],
  ['markup in color', createData({ strokes: [{ ...STROKE, color: '</script>' }] })],
])('treats %s as unreadable', (_title, data) => {
  expect(parseInkDocument(data)).toBeUndefined();
});

test('preserves fields from a newer release', () => {
  const fields = { paper: 'lined', strokes: [{ ...STROKE, opacity: 0.5 }] };

  expect(parseInkDocument(createData(fields))).toMatchObject(fields);
});

test('rejects a synced or restored record above the size limit', () => {
  expect(() => parseRecordChange('ink', createInk('report', 'x'.repeat(250_001)))).toThrow(
    '250000',
  );
});
