import { toTaskText } from './sharedText';

const URL = 'https://www.example.com/guides/tiles/?ref=mail#top';

test.each([
  ['a page title', { text: URL, title: ' Tiling a wall ' }, 'Tiling a wall'],
  ['the host and path of a bare URL', { text: URL }, 'example.com/guides/tiles'],
  [
    'the host and path if the page title is the URL',
    { text: URL, title: URL },
    'example.com/guides/tiles',
  ],
  ['the words before a URL', { text: `Tiling a wall - ${URL}` }, 'Tiling a wall'],
  ['the line below a URL', { text: `${URL}\r\n\r\nTiling a wall` }, 'Tiling a wall'],
  ['an email subject', { text: 'Hello,\nthe quote is attached.', title: 'Quote' }, 'Quote'],
  ['the first line if the subject is blank', { text: 'Paint\nBrushes', title: ' ' }, 'Paint'],
])(
  'takes %s as the title, and the whole text as notes',
  (_description, sharedText, expectedTitle) => {
    expect(toTaskText(sharedText)).toEqual({ title: expectedTitle, notes: sharedText.text });
  },
);

test.each(['Call @home tomorrow +Garden', 'Read https://example.com before Friday', '-'])(
  'keeps the single line %j as the title, without notes',
  (text) => {
    expect(toTaskText({ text })).toEqual({ title: text, notes: '' });
  },
);

test('shortens a long line without splitting an emoji', () => {
  const text = '🌱'.repeat(200);

  expect(toTaskText({ text })).toEqual({ title: `${'🌱'.repeat(119)}…`, notes: text });
});

test('keeps a shortened subject in the notes', () => {
  const title = 'a'.repeat(200);

  expect(toTaskText({ text: 'Body', title }).notes).toBe(`${title}\n\nBody`);
});

test('accepts a subject without text', () => {
  expect(toTaskText({ text: '', title: 'Quote' })).toEqual({ title: 'Quote', notes: '' });
});
