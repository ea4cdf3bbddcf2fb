import { generateKeyBetween } from 'fractional-indexing';
import { z } from 'zod';

import { compareStrings } from '@Domain/Text/compareStrings';

export interface OrderedRecord {
  id: string;
  /** A fractional index, so that moving a record changes only that record. */
  order: string;
}

function isValidOrder(order: string): boolean {
  try {
    generateKeyBetween(order, null);
    return true;
  } catch {
    return false;
  }
}

export const orderSchema = z.string().refine(isValidOrder, 'order must be a fractional index');

/** Two devices can generate equal keys, so `id` breaks ties. */
export function compareByOrder(first: OrderedRecord, second: OrderedRecord): number {
  return compareStrings(first.order, second.order) || compareStrings(first.id, second.id);
}

/** Returns a key that sorts after all of `records`. */
export function createLastOrder(records: Iterable<Pick<OrderedRecord, 'order'>>): string {
  let maxOrder = '';
  for (const { order } of records) {
    if (order > maxOrder) maxOrder = order;
  }
  return generateKeyBetween(maxOrder || null, null);
}
