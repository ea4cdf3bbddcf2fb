import { createKeyPress } from '@test/createKeyPress';

import { findShortcut } from './shortcut';

const PLAIN_KEYS = [
  ['KeyN', 'n', { type: 'capture' }],
  ['KeyN', 'N', { type: 'capture' }],
  ['Digit1', '1', { type: 'switchList', listIndex: 0 }],
  ['Digit5', '(', { type: 'switchList', listIndex: 4 }],
  ['Slash', '?', { type: 'showHelp' }],
  ['Minus', '?', { type: 'showHelp' }],
  ['ArrowDown', '', { type: 'moveSelection', offset: 1 }],
  ['ArrowUp', '', { type: 'moveSelection', offset: -1 }],
];

describe.each(PLAIN_KEYS)('%s that produces "%s"', (code, character, expected) => {
  test(`is ${expected.type}`, () => {
    expect(findShortcut(createKeyPress(code, { character }))).toEqual(expected);
  });

  test('is no shortcut in a text input', () => {
    expect(findShortcut(createKeyPress(code, { character, isTyping: true }))).toBeUndefined();
  });

  test('is no shortcut with the command modifier', () => {
    const keyPress = createKeyPress(code, { character, hasCommandModifier: true });

    expect(findShortcut(keyPress)).toBeUndefined();
  });
});

test('Enter without the command modifier is no shortcut', () => {
  expect(findShortcut(createKeyPress('Enter'))).toBeUndefined();
});

test('holding Cmd+Enter completes no further tasks', () => {
  const keyPress = createKeyPress('Enter', { hasCommandModifier: true, isRepeat: true });

  expect(findShortcut(keyPress)).toBeUndefined();
});

test('holding an arrow key keeps moving the selection', () => {
  const keyPress = createKeyPress('ArrowDown', { isRepeat: true });

  expect(findShortcut(keyPress)).toEqual({ type: 'moveSelection', offset: 1 });
});
