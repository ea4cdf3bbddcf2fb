import { parseImportFile } from '@Domain/Import/parseImportFile';

import { parseInstant } from './factories';

export const TODOIST_HEADER = 'TYPE,CONTENT,PRIORITY,INDENT,DATE';

/** Parses the file made of `lines`, on Wednesday 10 March 2027. */
export function parseLines(lines: string[], options = {}) {
  const text = `${lines.join('\n')}\n`;
  return parseImportFile({
    fileName: 'Garden.csv',
    text,
    now: parseInstant('2027-03-10T08:50'),
    ...options,
  });
}

export function parseTasks(lines: string[], options = {}) {
  return parseLines(lines, options).lists.flatMap((list) => list.tasks);
}

export function expectFileError(readFile: () => unknown, code: string, messagePart = '') {
  expect(readFile).toThrow(
    expect.objectContaining({ code, message: expect.stringContaining(messagePart) }),
  );
}
