import type { ClickActionProps } from 'react-native-android-widget';

import type { CommandBody } from '@Domain/ExternalCommands/externalCommand';

export function createLinkAction(uri: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri } };
}

export function createCommandAction({ type, payload }: CommandBody): ClickActionProps {
  return { clickAction: type, clickActionData: payload };
}

/** Converts a click to a command. The library's patch adds `clickId` and `clickedAt`. */
export function serializeClick({ clickAction, clickActionData = {} }: ClickActionProps): string {
  const { clickId, clickedAt, ...payload } = clickActionData;
  return JSON.stringify({ id: clickId, type: clickAction, createdAt: clickedAt, payload });
}
