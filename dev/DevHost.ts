import type { Services } from '@Services/Services';

import type { DevOptions } from './devOptions';

/** What differs between running the dev entry in a browser and in a development build. */
export interface DevHost {
  options: DevOptions;
  services: Pick<
    Services,
    | 'databaseFile'
    | 'keyValueStore'
    | 'files'
    | 'haptics'
    | 'system'
    | 'InkCanvas'
    | 'KeyListener'
    | 'StyledTextInput'
    | 'TimePicker'
  >;
}
