import { createTask, SEED_COMMAND_CONTEXT } from '@test/factories';

import { addChecklistItems, validateChecklistText } from './checklistCommands';

test('adds one item per pasted line', () => {
  const [{ record }] = addChecklistItems(createTask(), ' Milk\r\n\r\nEggs ', SEED_COMMAND_CONTEXT);

  expect(record.checklist.map((item) => item.title)).toEqual(['Milk', 'Eggs']);
});

test('blank text changes nothing', () => {
  expect(addChecklistItems(createTask(), ' \n', SEED_COMMAND_CONTEXT)).toEqual([]);
});

test('refuses more than 200 items', () => {
  expect(() => addChecklistItems(createTask(), 'Step\n'.repeat(201), SEED_COMMAND_CONTEXT)).toThrow(
    'A checklist holds up to 200 steps.',
  );
});

test('names the length limit of an item', () => {
  expect(validateChecklistText('x'.repeat(2_001))).toBe('A step holds up to 2,000 characters.');
});
