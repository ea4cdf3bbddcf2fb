import type { Task } from '@Domain/Tasks/task';
import { toInstant } from '@Domain/Time/instant';
import { createIntervalFromTimes } from '@Domain/Time/interval';
import { addDays, type LocalDate } from '@Domain/Time/localDate';

import {
  createArea,
  createContext,
  createProject,
  createTask,
  type SeedRecords,
} from './recordFactories';

function createInboxTasks(today: LocalDate): Task[] {
  const createdAt = toInstant(addDays(today, -1), '18:00');
  return [
    { title: 'Sort out the passport renewal' },
    { title: 'Ideas for Mum’s birthday', due: addDays(today, 2) },
    { title: 'Article on interval training', notes: 'https://example.com/interval-training' },
    { title: 'The kitchen tap drips' },
  ].map((fields) => createTask({ ...fields, createdAt }));
}

function createNextActions(today: LocalDate): Task[] {
  const actions: Partial<Task>[] = [
    {
      id: 'budget',
      title: 'Draft quarterly budget',
      notes:
        'Start from last quarter’s actuals. Finance needs the travel line split by team.\nhttps://example.com/budget',
      projectId: 'planning',
      contextIds: ['computer'],
      estimateMin: 45,
      checklist: [
        'Export actuals',
        'List fixed costs',
        'Split travel by team',
        'Send for review',
      ].map((title, index) => ({ id: title, title, isCompleted: index < 2 })),
      ...createIntervalFromTimes(today, '10:30', '11:15'),
    },
    {
      title: 'Renew car insurance',
      contextIds: ['calls'],
      estimateMin: 15,
      due: addDays(today, -1),
      areaId: 'household',
    },
    {
      title: 'Send the venue deposit',
      projectId: 'offsite',
      contextIds: ['computer'],
      due: today,
      flagged: true,
    },
    {
      title: 'Book the boiler service',
      projectId: 'upkeep',
      contextIds: ['calls'],
      estimateMin: 10,
    },
    {
      title: 'Ask the caterer about the menu',
      projectId: 'offsite',
      contextIds: ['calls'],
      estimateMin: 15,
    },
    {
      title: 'Submit expenses',
      contextIds: ['computer'],
      estimateMin: 20,
      due: addDays(today, 5),
      recurrence: {
        frequency: 'monthly',
        interval: 1,
        basis: 'schedule',
        anchorDate: addDays(today, 5),
      },
    },
    {
      title: 'Compare flights to Lisbon',
      projectId: 'trip',
      contextIds: ['computer'],
      estimateMin: 30,
    },
    { title: 'Book the apartment', projectId: 'trip', contextIds: ['computer'], estimateMin: 30 },
    {
      title: 'Problem set 4',
      contextIds: ['campus'],
      estimateMin: 90,
      due: addDays(today, 2),
      areaId: 'study',
    },
    { title: 'Back up the photos', contextIds: ['computer', 'home'], estimateMin: 45 },
    {
      title: 'Collect the parcel',
      contextIds: ['errands'],
      ...createIntervalFromTimes(addDays(today, 1), '17:30', '18:00'),
    },
    { title: 'Buy paint samples', projectId: 'upkeep', contextIds: ['errands'], estimateMin: 30 },
    { title: 'Repaint the hallway', projectId: 'upkeep', contextIds: ['home'], estimateMin: 360 },
    { title: 'Water the plants', estimateMin: 5 },
    {
      title: 'Put the bins out',
      contextIds: ['home'],
      due: addDays(today, 1),
      deferUntil: addDays(today, 1),
      recurrence: {
        frequency: 'weekly',
        interval: 1,
        basis: 'schedule',
        anchorDate: addDays(today, 1),
      },
    },
    { title: 'Swap the winter tyres', contextIds: ['errands'], deferUntil: addDays(today, 12) },
  ];
  return actions.map((fields) => createTask({ ...fields, status: 'next' }));
}

function createOtherTasks(today: LocalDate): Task[] {
  const waitingSince = addDays(today, -4);
  const completedTasks = [
    ['Shortlist three venues', 'offsite'],
    ['Poll the team for dates', 'offsite'],
    ['Collect team goals', 'planning'],
    ['Sign the venue contract', 'offsite'],
    ['Pick a race', 'race'],
    ['Bleed the radiators', 'upkeep'],
  ].map(([title, projectId], index) =>
    createTask({
      title,
      projectId,
      status: 'done',
      completedAt: toInstant(addDays(today, -1 - Math.floor(index / 2)), '15:00'),
    }),
  );
  return [
    createTask({
      title: 'Quote for the roof repair',
      status: 'waiting',
      assigneeName: 'Roofer',
      waitingSince,
      followUpDate: addDays(today, 2),
      projectId: 'upkeep',
    }),
    createTask({
      title: 'Headcount approval',
      status: 'waiting',
      assigneeName: 'Finance',
      waitingSince,
      followUpDate: addDays(today, 6),
      projectId: 'planning',
    }),
    ...['Learn to bake sourdough', 'Walk the coastal path', 'Build a bookshelf'].map((title) =>
      createTask({ title, status: 'someday' }),
    ),
    createTask({
      title: 'Hallway paint colour',
      notes: 'Warm white, matt, 5 litres.',
      status: 'reference',
    }),
    createTask({ title: 'Bike tyre size', notes: '700 x 32c, Presta valve.', status: 'reference' }),
    createTask({ title: 'Old gym offer', status: 'trashed' }),
    ...completedTasks,
  ];
}

export function createSampleTaskRecords(today: LocalDate): SeedRecords {
  return {
    area: [
      createArea({ id: 'job', title: 'Work' }),
      createArea({ id: 'household', title: 'Household' }),
      createArea({ id: 'health', title: 'Health' }),
      createArea({ id: 'study', title: 'Study' }),
    ],
    context: ['calls', 'campus', 'computer', 'errands', 'home'].map((name) => createContext(name)),
    project: [
      createProject({
        id: 'offsite',
        title: 'Spring offsite',
        areaId: 'job',
        due: addDays(today, 30),
        notes: 'Two days, 24 people, within an hour of the office.',
      }),
      createProject({ id: 'planning', title: 'Q2 planning', areaId: 'job' }),
      createProject({ id: 'race', title: 'Run a 10k', areaId: 'health' }),
      createProject({ id: 'upkeep', title: 'Home upkeep', areaId: 'household' }),
      createProject({ id: 'trip', title: 'Summer trip', isSequential: true }),
      createProject({
        id: 'garden',
        title: 'Garden redesign',
        areaId: 'household',
        status: 'onHold',
      }),
    ],
    task: [...createInboxTasks(today), ...createNextActions(today), ...createOtherTasks(today)],
  };
}
