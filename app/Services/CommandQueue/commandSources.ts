import * as Linking from 'expo-linking';
import * as QuickActions from 'expo-quick-actions';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { AppState } from 'react-native';
import { watchEvents } from 'react-native-watch-connectivity';

import { parseAppLink } from '@Domain/ExternalCommands/appLink';

import type { MemoryCommandQueue } from './MemoryCommandQueue';

interface Subscription {
  remove(): void;
}

// The iOS share extension opens this URL. Any app can imitate it, and with another fragment
// expo-share-intent would report the URL itself as shared text, or crash without one.
const SHARE_URL = /^daybraid:\/\/dataUrl=daybraidShareKey(\?[^#]*)?#(text|weburl|file|media)$/;

export function receiveLinks(queue: MemoryCommandQueue): Subscription[] {
  function consumeLastUrl(): void {
    const url = Linking.getLinkingURL();
    if (!url) return;
    Linking.clearInitialURL();
    const command = parseAppLink(url);
    if (command) queue.enqueueCommand(command);
    else if (SHARE_URL.test(url)) ShareIntentModule?.getShareIntent(url);
  }

  consumeLastUrl();
  return [
    Linking.addEventListener('url', consumeLastUrl),
    // Android emits no `url` event if the link creates the activity in a running process.
    AppState.addEventListener('change', consumeLastUrl),
  ];
}

/** Must precede `receiveLinks`, whose `getShareIntent` call emits the event. */
export function receiveIosShares(queue: MemoryCommandQueue): Subscription[] {
  const subscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
    const { text, meta } = parseShareIntent(value, {});
    queue.enqueueCommand({
      type: 'captureShare',
      payload: { text: meta?.pageUrl ?? text ?? '', title: meta?.title ?? undefined },
    });
    void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
  });
  return subscription ? [subscription] : [];
}

export function receiveIosQuickActions(queue: MemoryCommandQueue): Subscription[] {
  function enqueueAction({ id }: QuickActions.Action): void {
    if (id === 'openCapture' || id === 'startFocus')
      queue.enqueueCommand({ type: id, payload: {} });
  }

  if (QuickActions.initial) enqueueAction(QuickActions.initial);
  return [QuickActions.addListener(enqueueAction)];
}

export function receiveWatchCommands(queue: MemoryCommandQueue): Subscription[] {
  function enqueueMessage({ command }: Record<string, unknown>): void {
    if (typeof command === 'string') queue.enqueueJson(command);
  }

  return [
    {
      remove: watchEvents.addListener('user-info', (messages) => messages.forEach(enqueueMessage)),
    },
    { remove: watchEvents.addListener('message', enqueueMessage) },
  ];
}
