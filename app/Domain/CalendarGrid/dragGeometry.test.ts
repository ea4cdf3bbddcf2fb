import { findDropTarget, getAutoScrollVelocity, hasDragMoved } from './dragGeometry';

/** One point is one minute. */
const VIEWPORT = {
  width: 390,
  height: 400,
  columnsLeft: 40,
  columnWidth: 50,
  columnCount: 7,
  hourHeight: 60,
};
/** 08:00 is at the top of the viewport. */
const SCROLL_OFFSET = 480;

const DRAWER_TASK = { mode: 'schedule', startMin: 0, endMin: 45 };
const BLOCK = { mode: 'move', startMin: 540, endMin: 600 };
const HANDLE = { mode: 'resize', startMin: 540, endMin: 600 };

/** The drag starts in the first column at y = 100. */
function createDrag(subject, { x = 60, y }) {
  return {
    subject,
    viewport: VIEWPORT,
    startPointer: { x: 60, y: 100 },
    startScrollOffset: SCROLL_OFFSET,
    pointer: { x, y },
  };
}

test.each([
  [113, 600],
  [127, 600],
  [128, 615],
])('a drawer task at y = %i snaps to minute %i', (y, expectedStartMin) => {
  expect(findDropTarget(createDrag(DRAWER_TASK, { y }), SCROLL_OFFSET)).toMatchObject({
    startMin: expectedStartMin,
    endMin: expectedStartMin + 45,
  });
});

test.each([
  [10, 0],
  [141, 2],
  [390, 6],
])('x = %i selects column %i', (x, columnIndex) => {
  expect(findDropTarget(createDrag(BLOCK, { x, y: 100 }), SCROLL_OFFSET)).toMatchObject({
    columnIndex,
  });
});

test('a block moves by the pointer distance plus the scrolled distance', () => {
  expect(findDropTarget(createDrag(BLOCK, { y: 130 }), SCROLL_OFFSET + 60)).toMatchObject({
    startMin: 630,
    endMin: 690,
  });
});

test('the last slot of a day starts at 23:45', () => {
  expect(findDropTarget(createDrag(DRAWER_TASK, { y: 400 }), 1040)).toMatchObject({
    startMin: 1425,
  });
});

test('a block that began the day before moves by the dragged distance', () => {
  const overnightBlock = { mode: 'move', startMin: -60, endMin: 600 };

  expect(findDropTarget(createDrag(overnightBlock, { y: 115 }), SCROLL_OFFSET)).toMatchObject({
    startMin: -45,
  });
});

test('resizing keeps the start and the column', () => {
  expect(findDropTarget(createDrag(HANDLE, { x: 300, y: 130 }), SCROLL_OFFSET)).toEqual({
    kind: 'slot',
    columnIndex: 0,
    startMin: 540,
    endMin: 630,
  });
});

test('resizing stops at 15 minutes', () => {
  expect(findDropTarget(createDrag(HANDLE, { y: 0 }), SCROLL_OFFSET)).toMatchObject({
    endMin: 555,
  });
});

test.each([{ y: -1 }, { x: -1, y: 100 }, { x: 391, y: 100 }, { x: -1, y: 450 }])(
  '%j is not a drop target',
  (pointer) => {
    expect(findDropTarget(createDrag(BLOCK, pointer), SCROLL_OFFSET)).toEqual({ kind: 'none' });
  },
);

test.each([
  [BLOCK, 'drawer'],
  [HANDLE, 'none'],
  [DRAWER_TASK, 'none'],
])('below the viewport, the target of %j is %s', (subject, kind) => {
  expect(findDropTarget(createDrag(subject, { y: 450 }), SCROLL_OFFSET)).toEqual({ kind });
});

test('a drag continues when the grid has scrolled by exactly the pointer distance', () => {
  expect(hasDragMoved(createDrag(DRAWER_TASK, { y: 40 }), SCROLL_OFFSET + 60)).toBe(true);
});

test('a movement of 3 points is not a drag', () => {
  expect(hasDragMoved(createDrag(BLOCK, { y: 103 }), SCROLL_OFFSET)).toBe(false);
});

test.each([
  [0, -0.7],
  [200, 0],
  [378, 0.425],
  [400, 0.7],
  [450, 0],
])('at y = %i the grid scrolls at %d points per millisecond', (y, expectedVelocity) => {
  expect(getAutoScrollVelocity(createDrag(BLOCK, { y }))).toBeCloseTo(expectedVelocity);
});
