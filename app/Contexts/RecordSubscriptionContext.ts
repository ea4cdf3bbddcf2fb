import { createContext } from 'react';

export type Subscribe = (listener: () => void) => () => void;

/** The enclosing route's subscription to the record store. Sheets and the sidebar have none. */
export const RecordSubscriptionContext = createContext<Subscribe | undefined>(undefined);
