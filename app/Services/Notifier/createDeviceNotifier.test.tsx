import {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { deviceClock } from '@Services/Clock/deviceClock';
import { MemoryKeyValueStore } from '@test/MemoryKeyValueStore';

import { createDeviceNotifier } from './createDeviceNotifier';

// Only the native module is replaced, so Notifee's own validators check every payload.
jest.mock('@notifee/react-native', () => {
  jest.requireActual('react-native').NativeModules.NotifeeApiModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;
const isAndroid = Platform.OS === 'android';

function createNotifier({
  authorizationStatus = AuthorizationStatus.AUTHORIZED,
  alarm = AndroidNotificationSetting.ENABLED,
} = {}) {
  const getSettings = async () => ({ authorizationStatus, android: { alarm } });
  Object.assign(nativeModule, {
    ANDROID_API_LEVEL: 36,
    getNotificationSettings: getSettings,
    requestPermission: getSettings,
    getInitialNotification: async () => null,
    getNotificationCategories: async () => [
      {
        id: 'actions:Add 1',
        actions: [{ id: '0', title: 'Add 1', foreground: true, input: false }],
      },
    ],
    setNotificationCategories: jest.fn(async () => undefined),
    createChannel: jest.fn(async () => undefined),
    createTriggerNotification: jest.fn(async () => undefined),
    displayNotification: jest.fn(async () => undefined),
  });
  return createDeviceNotifier(new MemoryKeyValueStore(), deviceClock);
}

function createNotification(fields = {}) {
  return {
    id: 'task:vet',
    kind: 'taskReminder',
    title: 'Call vet',
    body: '11:00–11:30',
    triggerAt: Date.now() + 60_000,
    target: { name: 'Today' },
    actions: [{ label: 'Done', command: { type: 'completeTask', payload: { taskId: 'vet' } } }],
    ...fields,
  };
}

async function scheduleTrigger(notifier, notification = createNotification()) {
  await notifier.schedule(notification);
  const [payload, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { payload, trigger };
}

test('permission is undetermined before the first prompt', async () => {
  const notifier = createNotifier({
    authorizationStatus: isAndroid
      ? AuthorizationStatus.DENIED
      : AuthorizationStatus.NOT_DETERMINED,
  });

  expect(await notifier.getAccess()).toMatchObject({ permission: 'undetermined' });
});

test.each([
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
])('status %i after the prompt is %s', async (authorizationStatus, expectedPermission) => {
  expect(await createNotifier({ authorizationStatus }).requestPermission()).toBe(
    expectedPermission,
  );
});

test('lists its own notifications unchanged, and no others', async () => {
  const notifier = createNotifier();
  const { payload } = await scheduleTrigger(notifier);
  nativeModule.getTriggerNotifications = async () => [
    { notification: payload },
    { notification: { id: '0' } },
    {},
  ];

  expect(await notifier.listPending()).toEqual([createNotification()]);
});

test('markup in a title stays text', async () => {
  const { payload } = await scheduleTrigger(
    createNotifier(),
    createNotification({ title: 'Fix <b> & co' }),
  );

  expect(payload.title).toBe(isAndroid ? 'Fix &lt;b> &amp; co' : 'Fix <b> & co');
});

test.each([
  [EventType.PRESS, 'default', [undefined]],
  [EventType.ACTION_PRESS, '0', [0]],
  [EventType.DISMISSED, undefined, []],
])('event type %i with action id %s gives action indexes %p', async (type, id, expectedIndexes) => {
  const notifier = createNotifier();
  const { payload } = await scheduleTrigger(notifier);
  const actionIndexes = [];
  notifier.setPressHandler(async (press) => actionIndexes.push(press.actionIndex));

  DeviceEventEmitter.emit('app.notifee.notification-event', {
    type,
    detail: { notification: payload, pressAction: { id } },
  });

  expect(actionIndexes).toEqual(expectedIndexes);
});

test('only Android shows a running countdown, until its end', async () => {
  const countdownEndsAt = Date.now() + 20_000;

  await createNotifier().schedule(
    createNotification({ kind: 'focusCountdown', triggerAt: Date.now() - 5_000, countdownEndsAt }),
  );

  const android = {
    ongoing: true,
    chronometerDirection: 'down',
    timestamp: countdownEndsAt,
    timeoutAfter: 20_000,
  };
  expect(nativeModule.displayNotification.mock.calls).toMatchObject(
    isAndroid ? [[{ android }]] : [],
  );
});

if (isAndroid) {
  test.each([
    [AndroidNotificationSetting.ENABLED, AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE],
    [AndroidNotificationSetting.DISABLED, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('alarm setting %i gives alarm type %i', async (alarm, expectedType) => {
    const { trigger } = await scheduleTrigger(createNotifier({ alarm }));

    expect(trigger).toMatchObject({
      timestamp: Date.now() + 60_000,
      alarmManager: { type: expectedType },
    });
  });

  test('reports the tap that started the app', async () => {
    const notifier = createNotifier();
    const { payload } = await scheduleTrigger(notifier);
    nativeModule.getInitialNotification = async () => ({ notification: payload });

    const press = await new Promise((resolve) => notifier.setPressHandler(resolve));

    expect(press).toEqual({ notification: createNotification() });
  });
} else {
  test('adds a category whose buttons open the app, and keeps existing buttons plain', async () => {
    const { payload } = await scheduleTrigger(createNotifier());

    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      { id: 'actions:Add 1', actions: [{ id: '0', title: 'Add 1', foreground: true }] },
      { id: payload.ios.categoryId, actions: [{ id: '0', title: 'Done', foreground: true }] },
    ]);
  });
}
