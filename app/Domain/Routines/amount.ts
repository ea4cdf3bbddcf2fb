import { z } from 'zod';

import type { RoutineType } from './routine';

export const MAX_DURATION_MIN = 24 * 60;
const MAX_QUANTITY = 1_000_000;

const NUMBER_PATTERN = /^-?[\d.,]*\d[.,]?$/;
// "10,000" and "10.000" mean 10 or 10000 depending on the region, so three decimals are refused.
const UNAMBIGUOUS_NUMBER_PATTERN = /^-?\d*([.,]\d{0,2})?$/;

/** Amounts have two decimals, which also removes floating-point error from their sums. */
export function roundAmount(amount: number): number {
  return Math.round(amount * 100) / 100;
}

/** Parses typed text with a decimal point or comma. Its error messages are for the user. */
export function createAmountSchema(
  type: RoutineType,
  { allowsZero }: { allowsZero: boolean },
): z.ZodType<number, string> {
  const numberSchema = allowsZero
    ? z.number().min(0, 'Enter 0 or more.')
    : z.number().positive('Enter a number above 0.');
  return z
    .string()
    .trim()
    .max(20, 'Enter a shorter number.')
    .regex(NUMBER_PATTERN, 'Enter a number, like 8 or 2.5.')
    .regex(UNAMBIGUOUS_NUMBER_PATTERN, 'Use at most two decimals and no thousands separator.')
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(
      type === 'duration'
        ? numberSchema.max(MAX_DURATION_MIN, 'A day has only 1,440 minutes.')
        : numberSchema.max(MAX_QUANTITY, 'Enter a million or less.'),
    );
}
