import type { Task, TaskStatus } from '@Domain/Tasks/task';
import { HOUR_MS, toInstant } from '@Domain/Time/instant';
import { createIntervalFromDuration } from '@Domain/Time/interval';
import { addDays, listDates, type LocalDate } from '@Domain/Time/localDate';

import {
  createArea,
  createContext,
  createProject,
  createTask,
  type SeedRecords,
} from './recordFactories';

const VERBS = 'Call Email Review Draft Book Order Fix Plan Read Send Compare Renew'.split(' ');
const ADJECTIVES = 'annual spring new shared final café weekly spare revised signed'.split(' ');
const NOUNS =
  'budget lease invoice report tickets boiler roadmap contract menu résumé survey garden'.split(
    ' ',
  );
const OPEN_STATUSES: TaskStatus[] = [
  'next',
  'next',
  'next',
  'next',
  'next',
  'next',
  'inbox',
  'waiting',
  'someday',
  'reference',
];
const OPEN_FRACTION = 0.2;

/** A Lehmer generator with a fixed seed, so that every run produces the same data. */
function createRandomGenerator(): () => number {
  const modulus = 2 ** 31 - 1;
  let state = 1;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

/** Creates `taskCount` tasks, 20% of them open, with 200 projects and 40 contexts. */
export function createLargeTaskRecords(
  taskCount: number,
  today: LocalDate,
): Required<Pick<SeedRecords, 'task' | 'project' | 'context' | 'area'>> {
  const getRandom = createRandomGenerator();
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[Math.floor(getRandom() * items.length)] as Item;
  const createUuid = (): string =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(getRandom() * 16).toString(16),
    );
  const createPhrase = (): string =>
    `${pickItem(VERBS)} the ${pickItem(ADJECTIVES)} ${pickItem(NOUNS)}`;
  const dates = listDates({ startDate: addDays(today, -3), endDate: addDays(today, 90) });

  const area = Array.from({ length: 8 }, (_, index) =>
    createArea({ id: createUuid(), title: `Area ${index + 1}` }),
  );
  const context = Array.from({ length: 40 }, (_, index) =>
    createContext(`${pickItem(NOUNS)}-${index + 1}`, { id: createUuid() }),
  );
  const project = Array.from({ length: 200 }, (_, index) =>
    createProject({
      id: createUuid(),
      title: `${createPhrase()} ${index + 1}`,
      areaId: pickItem(area).id,
      isSequential: getRandom() < 0.2,
    }),
  );

  function createRandomTask(_value: unknown, index: number): Task {
    const closedStatus = index % 50 === 0 ? 'trashed' : 'done';
    const isOpen = getRandom() < OPEN_FRACTION;
    const estimateMin = pickItem([10, 15, 30, 45, 60, 90]);
    const hasTimeSlot = isOpen && getRandom() < 0.1;
    return createTask({
      id: createUuid(),
      title: createPhrase(),
      notes: getRandom() < 0.3 ? `${createPhrase()}. ${createPhrase()}. ${createPhrase()}.` : '',
      status: isOpen ? pickItem(OPEN_STATUSES) : closedStatus,
      completedAt: isOpen
        ? undefined
        : toInstant(today) - Math.ceil(getRandom() * 20_000) * HOUR_MS,
      contextIds: getRandom() < 0.8 ? [pickItem(context).id] : [],
      projectId: getRandom() < 0.7 ? pickItem(project).id : undefined,
      due: getRandom() < 0.2 ? pickItem(dates) : undefined,
      flagged: getRandom() < 0.02,
      estimateMin,
      ...(hasTimeSlot &&
        createIntervalFromDuration(
          toInstant(pickItem(dates), pickItem(['08:00', '10:30', '13:00', '16:30', '19:00'])),
          estimateMin,
        )),
    });
  }

  return { area, context, project, task: Array.from({ length: taskCount }, createRandomTask) };
}
