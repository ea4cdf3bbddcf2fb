import fc from 'fast-check';

import { moveRecord } from './moveRecord';
import { compareByOrder } from './order';

const createRecords = (orders: string[]) =>
  orders.map((order, index) => ({ id: `${index}`, order }));

test('changes only the moved record', () => {
  expect(moveRecord(createRecords(['a0', 'a1', 'a2']), '2', 1)).toEqual([
    { id: '2', order: 'a0V' },
  ]);
});

test('changes nothing when the record stays at its index', () => {
  expect(moveRecord(createRecords(['a0', 'a1']), '1', 1)).toEqual([]);
});

test('changes nothing when the record is no longer in the list', () => {
  expect(moveRecord(createRecords(['a0', 'a1']), 'deleted', 0)).toEqual([]);
});

test('reaches the target index and keeps the others in sequence, also among equal keys', () => {
  const ordersArbitrary = fc.array(fc.constantFrom('Zz', 'a0', 'a0V', 'a1'), { minLength: 1 });
  fc.assert(
    fc.property(ordersArbitrary, fc.nat(), fc.nat(), (orders, sourceSeed, targetSeed) => {
      const records = createRecords(orders).sort(compareByOrder);
      const movedId = `${sourceSeed % records.length}`;
      const targetIndex = targetSeed % records.length;
      const expectedIds = records.map(({ id }) => id).filter((id) => id !== movedId);
      expectedIds.splice(targetIndex, 0, movedId);

      const changedRecords = moveRecord(records, movedId, targetIndex);

      const newRecords = records.map(
        (record) => changedRecords.find(({ id }) => id === record.id) ?? record,
      );
      expect(newRecords.sort(compareByOrder).map(({ id }) => id)).toEqual(expectedIds);
    }),
    { seed: 1, numRuns: 500 },
  );
});
