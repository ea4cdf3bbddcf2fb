import { AppRegistry } from 'react-native';
import uuid from 'react-native-uuid';

import { createAppRuntime } from '@Background/appRuntime';
import { readRoutineLogs } from '@Database/routineQueries';
import { createRoutine } from '@dev/Scenarios/routineFactories';
import { createTestServices } from '@test/createTestServices';
import { createTask, parseInstant } from '@test/factories';

import { registerAndroidWidgets } from './registerAndroidWidgets';
import { renderAndroidWidget } from './renderAndroidWidget';
import { listAndroidQuickActions } from '../SnapshotPublisher/listQuickActions';

/** Calls components as the library does, without React, and returns the props of each primitive. */
function listPrimitiveProps({ type, props }) {
  if (!type.convertProps) return listPrimitiveProps(type(props));
  return [props, ...[props.children].flat(2).filter(Boolean).flatMap(listPrimitiveProps)];
}

async function createLauncher(options) {
  const services = await createTestServices(options);
  const runtime = createAppRuntime(services);
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  registerAndroidWidgets(services, runtime.flushBackgroundTasks);
  const [, getHeadlessTask] = registerTask.mock.lastCall;
  await getHeadlessTask()({ widgetAction: 'WIDGET_ADDED' });

  function renderWidget(name, { scheme = 'light', now = services.clock.getNow() } = {}) {
    return listPrimitiveProps(
      renderAndroidWidget(name, services.snapshotPublisher.lastSnapshot, now)[scheme],
    );
  }

  return {
    runtime,
    services,
    renderWidget,
    listLabels: (...parameters) =>
      renderWidget(...parameters).flatMap((props) => props.accessibilityLabel ?? []),
    findLastControl: (name) => renderWidget(name).findLast((props) => props.clickAction),
    clickControl: (
      { clickAction, clickActionData },
      { clickId = uuid.v4(), clickedAt = services.clock.getNow() } = {},
    ) =>
      getHeadlessTask()({
        widgetAction: 'WIDGET_CLICK',
        clickAction,
        clickActionData: JSON.stringify({ ...clickActionData, clickId, clickedAt }),
      }),
  };
}

test('an agenda row links to its task, also without Pro', async () => {
  const task = [createTask({ id: 'budget', title: 'Budget', due: '2027-03-10' })];
  const launcher = await createLauncher({ entitlement: 'lapsed', records: { task } });

  expect(launcher.findLastControl('Agenda')).toMatchObject({
    accessibilityLabel: 'Budget, Due today',
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'daybraid://task?id=budget' },
  });
});

describe('on a quantity row', () => {
  const routine = [
    createRoutine({ id: 'water', title: 'Water', type: 'quantity', target: 8, unit: 'glasses' }),
  ];

  test('each tap logs one increment', async () => {
    const launcher = await createLauncher({ records: { routine } });

    await launcher.clickControl(launcher.findLastControl('Routines'));
    await launcher.clickControl(launcher.findLastControl('Routines'));

    expect(launcher.listLabels('Routines')).toContain('Log Water, 2 of 8 glasses');
  });

  test('a tap whose task runs twice logs one increment', async () => {
    const launcher = await createLauncher({ records: { routine } });
    const control = launcher.findLastControl('Routines');

    await launcher.clickControl(control, { clickId: 'click' });
    await launcher.clickControl(control, { clickId: 'click' });

    expect(launcher.listLabels('Routines')).toContain('Log Water, 1 of 8 glasses');
  });

  test('a tap whose task runs after midnight counts for the day of the tap', async () => {
    const launcher = await createLauncher({ now: '2027-03-11T00:10', records: { routine } });
    const clickedAt = parseInstant('2027-03-10T23:59');

    await launcher.clickControl(launcher.findLastControl('Routines'), { clickedAt });

    expect(readRoutineLogs(launcher.runtime.database, 'water')).toMatchObject([
      { date: '2027-03-10' },
    ]);
  });
});

test('a tap on an avoid row logs no slip and keeps the streak', async () => {
  const createdAt = parseInstant('2027-01-06T08:00');
  const routine = [createRoutine({ id: 'coffee', title: 'No coffee', type: 'avoid', createdAt })];
  const launcher = await createLauncher({ now: '2027-01-11T09:00', records: { routine } });

  await launcher.clickControl(launcher.findLastControl('Routines'));

  expect(readRoutineLogs(launcher.runtime.database, 'coffee')).toEqual([]);
  expect(launcher.listLabels('Routines')).toContain('Open No coffee, On track · 5 days');
});

test.each([
  ['Agenda', 'trial', '2027-03-10T09:00', /^All clear/],
  ['Routines', 'trial', '2027-03-10T09:00', /^No routines yet/],
  ['Routines', 'lapsed', '2027-03-10T09:00', /^Part of Pro/],
  ['Agenda', 'trial', '2027-03-14T09:00', /^Time to refresh/],
])(
  'the empty %s widget with entitlement %s at %s shows %s',
  async (name, entitlement, time, expectedNotice) => {
    const launcher = await createLauncher({ entitlement });

    expect(launcher.listLabels(name, { now: parseInstant(time) }).at(-1)).toMatch(expectedNotice);
  },
);

test.each([
  ['light', '#ffffff'],
  ['dark', '#242728'],
])('the %s widget has the background %s', async (scheme, expectedColor) => {
  const [rootProps] = (await createLauncher()).renderWidget('Agenda', { scheme });

  expect(rootProps.style.backgroundColor).toBe(expectedColor);
});

test.each([
  ['paid', ['Capture to Inbox', 'Start Pomodoro', 'Log Read']],
  ['lapsed', ['Capture to Inbox', 'Start Pomodoro']],
])('with entitlement %s, the launcher shortcuts are %j', async (entitlement, expectedTitles) => {
  const routine = [createRoutine({ title: 'Read' }), createRoutine({ type: 'avoid' })];
  const { services } = await createLauncher({ entitlement, records: { routine } });

  const actions = listAndroidQuickActions(services.snapshotPublisher.lastSnapshot);

  expect(actions.map((action) => action.title)).toEqual(expectedTitles);
});
