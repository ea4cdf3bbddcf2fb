import { EMPTY_CAPTURE_DRAFT, setDraftText } from './captureDraft';

const draft = {
  ...EMPTY_CAPTURE_DRAFT,
  text: 'ask friday',
  ignoredRanges: [{ start: 4, end: 10 }],
};

test('an ignored range moves with an insertion before it', () => {
  expect(setDraftText(draft, 'ask about friday').ignoredRanges).toEqual([{ start: 10, end: 16 }]);
});

test('an ignored range stays after an insertion behind it', () => {
  expect(setDraftText(draft, 'ask friday again').ignoredRanges).toEqual([{ start: 4, end: 10 }]);
});

test('an ignored range is dropped when its text is edited', () => {
  expect(setDraftText(draft, 'ask monday').ignoredRanges).toEqual([]);
});
