import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { serializeClick } from './clickActions';
import { renderAndroidWidget } from './renderAndroidWidget';
import type { Services } from '../Services';

/**
 * Call this in the entry point: Android runs the handler without mounting the app.
 * `refreshWidgets` must apply the queued commands and publish a snapshot.
 */
export function registerAndroidWidgets(
  { commandQueue, clock }: Services,
  refreshWidgets: () => Promise<void>,
): void {
  registerWidgetTaskHandler(async (event) => {
    if (event.widgetAction === 'WIDGET_DELETED') return;
    if (event.widgetAction === 'WIDGET_CLICK') commandQueue.enqueueJson(serializeClick(event));
    try {
      await refreshWidgets();
    } catch {
      // The database did not open. The notice leads to the app, which shows the cause.
      const { widgetName } = event.widgetInfo;
      event.renderWidget(renderAndroidWidget(widgetName, undefined, clock.getNow()));
    }
  });
}
