import { createContext } from 'react';

import type { RecordState } from '@Store/recordStore';

/** The records that the enclosing route shows. Sheets and the sidebar read the store instead. */
export const RouteRecordsContext = createContext<RecordState | undefined>(undefined);
