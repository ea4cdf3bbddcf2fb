import type { Services } from '@Services/Services';

import type { DevOptions } from './devOptions';

/** The services that are real on a phone and have a stand-in only in a browser. */
export const HOST_SERVICE_NAMES = [
  'databaseFile',
  'keyValueStore',
  'files',
  'haptics',
  'system',
  'InkCanvas',
  'KeyListener',
  'StyledTextInput',
  'TimePicker',
] as const;

/** What differs between running the dev entry in a browser and in a development build. */
export interface DevHost {
  options: DevOptions;
  services: Pick<Services, (typeof HOST_SERVICE_NAMES)[number]>;
}
