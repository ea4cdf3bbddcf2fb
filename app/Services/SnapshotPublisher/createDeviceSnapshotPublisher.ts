import { requireNativeModule } from 'expo';
import * as QuickActions from 'expo-quick-actions';
import { AppState, Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { getIsWatchAppInstalled, updateApplicationContext } from 'react-native-watch-connectivity';

import type { Snapshot } from '@Domain/Snapshot/snapshot';

import { IOS_QUICK_ACTIONS, listAndroidQuickActions } from './listQuickActions';
import type { SnapshotPublisher } from './SnapshotPublisher';
import { renderAndroidWidget, WIDGET_NAMES } from '../AndroidWidgets/renderAndroidWidget';
import type { Clock } from '../Clock/Clock';

/** Watch Connectivity limits the size of a payload. */
const WATCH_DAY_COUNT = 2;

interface SnapshotModule {
  publishSnapshot(json: string): Promise<void>;
}

async function publishOnIos(snapshot: Snapshot): Promise<void> {
  const snapshotModule = requireNativeModule<SnapshotModule>('SnapshotModule');
  await snapshotModule.publishSnapshot(JSON.stringify(snapshot));
  await QuickActions.setItems(IOS_QUICK_ACTIONS);
  if (await getIsWatchAppInstalled()) {
    const days = snapshot.days.slice(0, WATCH_DAY_COUNT);
    updateApplicationContext({ snapshot: JSON.stringify({ ...snapshot, days }) });
  }
}

async function publishOnAndroid(snapshot: Snapshot, clock: Clock): Promise<void> {
  for (const widgetName of WIDGET_NAMES) {
    await requestWidgetUpdate({
      widgetName,
      renderWidget: () => renderAndroidWidget(widgetName, snapshot, clock.getNow()),
    });
  }
  // `setItems` throws without an activity, which a headless task does not have.
  if (AppState.currentState === 'active')
    await QuickActions.setItems(listAndroidQuickActions(snapshot));
}

export function createDeviceSnapshotPublisher(clock: Clock): SnapshotPublisher {
  return {
    publishSnapshot: (snapshot) =>
      Platform.OS === 'ios' ? publishOnIos(snapshot) : publishOnAndroid(snapshot, clock),
  };
}
