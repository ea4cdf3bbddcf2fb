import { createContext, createTask, indexById } from '@test/factories';

import { DEFAULT_AVAILABILITY_WINDOW } from './availabilityWindow';
import { deleteContext, updateContext } from './contextCommands';
import { resolveContexts } from './contextIndex';
import { indexTasksByContext } from './contextTasks';

describe('two records named "calls"', () => {
  const contexts = indexById([
    createContext('calls', {
      id: 'b',
      icon: 'people',
      availabilityWindow: DEFAULT_AVAILABILITY_WINDOW,
    }),
    createContext('calls', { id: 'a' }),
    createContext('home'),
  ]);

  test('are renamed together', () => {
    const changes = updateContext('a', { name: '@Phone Calls', icon: 'call' }, contexts);

    expect(changes).toMatchObject([
      { record: { id: 'b', name: 'phone-calls' } },
      { record: { id: 'a', name: 'phone-calls' } },
    ]);
  });

  test('lose their hours together', () => {
    const changes = updateContext('a', { name: 'calls', icon: 'call' }, contexts);

    expect(changes.map(({ record }) => record.availabilityWindow)).toStrictEqual([
      undefined,
      undefined,
    ]);
  });

  test('are deleted together', () => {
    expect(deleteContext('a', contexts, 5)).toMatchObject([
      { record: { id: 'b', deletedAt: 5 } },
      { record: { id: 'a', deletedAt: 5 } },
    ]);
  });

  test('resolve to one context with the icon and hours that either one has set', () => {
    expect(resolveContexts(['a', 'b'], contexts)).toMatchObject([
      { id: 'a', icon: 'people', availabilityWindow: DEFAULT_AVAILABILITY_WINDOW },
    ]);
  });

  test('list each of their tasks once', () => {
    const tasks = [['a'], ['b'], ['a', 'b']].map((contextIds) => createTask({ contextIds }));

    expect(indexTasksByContext({ tasks: indexById(tasks), contexts })).toEqual(
      new Map([['a', new Set(tasks)]]),
    );
  });
});
