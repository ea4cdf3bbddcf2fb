import { File } from 'expo-file-system';

import { listCommandFiles } from './commandDirectory';

jest.mock('expo-constants', () => ({}));
jest.mock('expo-file-system', () => ({ File: class {} }));
jest.mock('react-native', () => ({}));

function createFile(name, textSync = () => `content of ${name}`) {
  return Object.assign(new File(), {
    name,
    textSync,
    exists: true,
    delete() {
      if (!this.exists) throw new Error(`${name} does not exist`);
      this.exists = false;
    },
  });
}

function listEntries(files) {
  return listCommandFiles({ list: () => files });
}

test('ignores a file that is still being written', () => {
  const entries = listEntries([createFile('first.tmp'), createFile('second.json')]);

  expect(entries).toMatchObject([{ json: 'content of second.json' }]);
});

test('an unreadable file does not block the others', () => {
  const unreadableFile = createFile('first.json', () => {
    throw new Error('Invalid encoding');
  });

  const entries = listEntries([unreadableFile, createFile('second.json')]);

  expect(entries).toMatchObject([{ json: 'content of second.json' }]);
});

test('an entry can be removed twice', () => {
  const file = createFile('first.json');
  const [entry] = listEntries([file]);

  entry.remove();
  entry.remove();

  expect(file.exists).toBe(false);
});
