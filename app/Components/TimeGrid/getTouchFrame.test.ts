import { getTouchFrame } from './getTouchFrame';

const SHORT_FRAME = { top: 100, left: 0, width: 100, height: 18 };

test.each([
  ['extends equally up and down in empty space', [], { top: 87, height: 44 }],
  ['extends only down below an adjacent block', [{ top: 82 }], { top: 100, height: 44 }],
  ['extends only up above an adjacent block', [{ top: 118 }], { top: 74, height: 44 }],
  [
    'takes half of each gap between two blocks',
    [{ top: 72 }, { top: 128 }],
    { top: 95, height: 28 },
  ],
  ['ignores a block in another lane', [{ top: 118, left: 102 }], { top: 87, height: 44 }],
])('the touch area of a short block %s', (_title, otherFields, expected) => {
  const otherFrames = otherFields.map((fields) => ({ ...SHORT_FRAME, ...fields }));

  expect(getTouchFrame(SHORT_FRAME, [SHORT_FRAME, ...otherFrames])).toMatchObject(expected);
});

test('the touch area of a tall block is its frame', () => {
  const frame = { ...SHORT_FRAME, height: 71 };

  expect(getTouchFrame(frame, [frame])).toEqual(frame);
});
