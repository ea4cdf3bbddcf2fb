import * as Linking from 'expo-linking';
import { ShareIntentModule } from 'expo-share-intent';
import { watchEvents } from 'react-native-watch-connectivity';

import { FakeClock } from '@dev/Fakes/FakeClock';

import {
  receiveIosQuickActions,
  receiveIosShares,
  receiveLinks,
  receiveWatchCommands,
} from './commandSources';
import { MemoryCommandQueue } from './MemoryCommandQueue';

jest.mock('expo-linking', () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
  createURL: (path) => `daybraid://${path}`,
}));
jest.mock('expo-quick-actions', () => ({ initial: { id: 'startFocus' }, addListener: jest.fn() }));
jest.mock('expo-share-intent', () => ({
  ...jest.requireActual('expo-share-intent'),
  ShareIntentModule: {
    addListener: jest.fn(),
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  },
}));
jest.mock('react-native-watch-connectivity', () => ({ watchEvents: { addListener: jest.fn() } }));

beforeEach(() => jest.clearAllMocks());

function startSource(receiveCommands) {
  const queue = new MemoryCommandQueue(new FakeClock());
  receiveCommands(queue);
  return () => queue.listEntries().map((entry) => JSON.parse(entry.json));
}

test('the launch URL is queued and cleared', () => {
  Linking.getLinkingURL.mockReturnValueOnce('daybraid://inbox');

  const listCommands = startSource(receiveLinks);

  expect(listCommands()).toMatchObject([{ type: 'openScreen', payload: { name: 'Inbox' } }]);
  expect(Linking.clearInitialURL).toHaveBeenCalled();
});

test.each([
  ['daybraid://dataUrl=daybraidShareKey?nonce=1#weburl', 1],
  ['daybraid://dataUrl=daybraidShareKey#other', 0],
  ['daybraid://dataUrl=daybraidShareKey', 0],
])('%s reads the pending share %d times', (url, expectedCount) => {
  Linking.getLinkingURL.mockReturnValueOnce(url);

  startSource(receiveLinks);

  expect(ShareIntentModule.getShareIntent).toHaveBeenCalledTimes(expectedCount);
});

test('a shared page is queued with its title and cleared', () => {
  const listCommands = startSource(receiveIosShares);
  const [, emitChange] = ShareIntentModule.addListener.mock.lastCall;

  emitChange({
    value: JSON.stringify({ weburls: [{ url: 'https://example.com', meta: '{"title":"Tiles"}' }] }),
  });

  expect(listCommands()).toMatchObject([
    { type: 'captureShare', payload: { text: 'https://example.com', title: 'Tiles' } },
  ]);
  expect(ShareIntentModule.clearShareIntent).toHaveBeenCalledWith('daybraidShareKey');
});

test('a shared page with a <base> element keeps its own address', () => {
  const listCommands = startSource(receiveIosShares);
  const [, emitChange] = ShareIntentModule.addListener.mock.lastCall;
  const meta = '{"pageUrl":"https://example.com/tiles"}';

  emitChange({ value: JSON.stringify({ weburls: [{ url: 'https://example.com/', meta }] }) });

  expect(listCommands()).toMatchObject([{ payload: { text: 'https://example.com/tiles' } }]);
});

test('the quick action that launched the app is queued', () => {
  const listCommands = startSource(receiveIosQuickActions);

  expect(listCommands()).toMatchObject([{ type: 'startFocus' }]);
});

test('a watch command keeps its id and creation time', () => {
  const listCommands = startSource(receiveWatchCommands);
  const listeners = Object.fromEntries(watchEvents.addListener.mock.calls);

  listeners['user-info']([{ command: '{"id":"watch:1","createdAt":5}' }, { command: 7 }]);

  expect(listCommands()).toEqual([{ id: 'watch:1', createdAt: 5 }]);
});
