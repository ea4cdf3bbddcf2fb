import { requireNativeModule } from 'expo';
import * as QuickActions from 'expo-quick-actions';
import { AppState, Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { getIsWatchAppInstalled, updateApplicationContext } from 'react-native-watch-connectivity';

import { serializeWatchSnapshot } from '@Domain/Snapshot/serializeWatchSnapshot';
import type { Snapshot } from '@Domain/Snapshot/snapshot';

import { IOS_QUICK_ACTIONS, listAndroidQuickActions } from './listQuickActions';
import type { SnapshotPublisher } from './SnapshotPublisher';
import { renderAndroidWidget, WIDGET_NAMES } from '../AndroidWidgets/renderAndroidWidget';
import type { Clock } from '../Clock/Clock';

interface SnapshotModule {
  publishSnapshot(json: string): Promise<void>;
}

async function publishOnIos(snapshot: Snapshot): Promise<void> {
  const snapshotModule = requireNativeModule<SnapshotModule>('SnapshotModule');
  await snapshotModule.publishSnapshot(JSON.stringify(snapshot));
  await QuickActions.setItems(IOS_QUICK_ACTIONS);
  if (await getIsWatchAppInstalled())
    updateApplicationContext({ snapshot: serializeWatchSnapshot(snapshot) });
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
