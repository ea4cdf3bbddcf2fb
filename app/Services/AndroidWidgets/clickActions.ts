import type { ClickActionProps } from 'react-native-android-widget';

import type { CommandBody } from '@Domain/ExternalCommands/externalCommand';

export function createLinkAction(uri: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri } };
}

/** `registerAndroidWidgets` turns a click back into the command. */
export function createCommandAction({ type, payload }: CommandBody): ClickActionProps {
  return { clickAction: type, clickActionData: payload };
}
