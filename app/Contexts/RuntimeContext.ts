import type { AppRuntime } from '@Background/appRuntime';
import type { Services } from '@Services/Services';

import { createRequiredContext } from './createRequiredContext';

export const [RuntimeContext, useRuntime] = createRequiredContext<AppRuntime>('RuntimeContext');

export function useServices(): Services {
  return useRuntime().services;
}
