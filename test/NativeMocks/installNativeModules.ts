import { NativeModules, Platform } from 'react-native';

const EVENT_EMITTER = { addListener: jest.fn(), removeListeners: jest.fn() };

function mockAsyncResult(result?: unknown) {
  return jest.fn(async () => result);
}

function createReactNativeModules() {
  return {
    NotifeeApiModule: {
      ...EVENT_EMITTER,
      getNotificationSettings: mockAsyncResult({ authorizationStatus: 1, android: { alarm: 1 } }),
      getNotificationCategories: mockAsyncResult([]),
      setNotificationCategories: mockAsyncResult(),
      createChannel: mockAsyncResult(),
      createTriggerNotification: mockAsyncResult(),
      cancelNotification: mockAsyncResult(),
      getInitialNotification: mockAsyncResult(null),
      getTriggerNotifications: mockAsyncResult([]),
      getDisplayedNotifications: mockAsyncResult([]),
    },
    ReactNativeBlobUtil: { ...EVENT_EMITTER, getConstants: () => ({}) },
    RNBootSplash: { hide: mockAsyncResult() },
    RNCWebViewModule: {},
    RNDocumentPicker: {},
    RNShare: { getConstants: () => ({}) },
    ...Platform.select({
      ios: {
        WatchConnectivity: {
          ...EVENT_EMITTER,
          getIsWatchAppInstalled: mockAsyncResult(false),
          getQueuedUserInfo: mockAsyncResult({}),
          dequeueUserInfo: jest.fn(),
        },
      },
      android: {
        AndroidWidget: { getWidgetInfo: mockAsyncResult([]) },
        RNCDatePicker: {},
        RNCTimePicker: {},
        RNCMaterialDatePicker: {},
        RNCMaterialTimePicker: {},
      },
    }),
  };
}

function createExpoModules() {
  const getInstallationId = () => 'installation';
  const zoneChanges = { savedNames: [], deletedNames: [], changeToken: '', hasMore: false };
  return {
    CalendarNext: {
      ExpoCalendar: class {},
      ExpoCalendarAttendee: class {},
      ExpoCalendarEvent: class {},
      ExpoCalendarReminder: class {},
      getCalendarPermissions: mockAsyncResult({ status: 'undetermined' }),
    },
    DaybraidBilling: { listPurchases: mockAsyncResult([]) },
    ExpoKeyEvent: { startListening: jest.fn(), stopListening: jest.fn() },
    ExpoQuickActions: { addListener: jest.fn(), setItems: mockAsyncResult() },
    ...Platform.select({
      ios: {
        CloudKitSync: {
          getInstallationId,
          getAccountId: mockAsyncResult({ value: 'account' }),
          fetchChanges: mockAsyncResult({ value: zoneChanges }),
          saveBatch: mockAsyncResult({ value: true }),
        },
        ExpoShareIntentModule: {},
        SnapshotModule: { publishSnapshot: mockAsyncResult() },
      },
      android: { DirectorySync: { getInstallationId } },
    }),
  };
}

/**
 * Registers the native side of a fresh installation. Each library's JavaScript runs unchanged, and a
 * module that the current platform does not link is absent.
 */
export function installNativeModules() {
  Object.assign(NativeModules, createReactNativeModules());
  Object.assign(globalThis.expo.modules, createExpoModules());
}
