import { parseCapture, type ParseCaptureOptions } from '@Domain/Capture/parseCapture';

import { parseInstant } from './factories';

/** Parses on Wednesday 10 March 2027 at 08:50. */
export function parseText(text: string, options: Partial<ParseCaptureOptions> = {}) {
  return parseCapture(text, {
    now: parseInstant('2027-03-10T08:50'),
    dateOrder: 'dayFirst',
    projectTitles: [],
    defaultEstimateMin: 30,
    ...options,
  });
}
