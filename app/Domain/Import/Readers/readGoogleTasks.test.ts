import { parseLines } from '@test/importFiles';

function parseItems(...items: object[]) {
  const tasks = items.map((item, index) => ({ id: `task-${index}`, title: 'Sow', ...item }));
  const takeout = {
    kind: 'tasks#taskLists',
    items: [{ id: 'list', title: 'Garden', items: tasks }],
  };
  const { lists, omissions } = parseLines([JSON.stringify(takeout)]);
  return { tasks: lists[0].tasks, omissions };
}

test('a due time of UTC midnight is that date, without a time', () => {
  const [task] = parseItems({ due: '2027-03-25T00:00:00.000Z' }).tasks;

  expect([task.due, task.start]).toEqual(['2027-03-25', undefined]);
});

test('any other due time starts a time slot', () => {
  expect(parseItems({ due: '2027-03-25T11:00:00Z' }).tasks).toMatchObject([
    { start: Date.UTC(2027, 2, 25, 11) },
  ]);
});

test('the status overrides a completion time', () => {
  const { tasks } = parseItems({ status: 'needsAction', completed: '2027-03-01T10:00:00Z' });

  expect(tasks).toMatchObject([{ isCompleted: false }]);
});

test('a subtask becomes a checklist item', () => {
  const { tasks } = parseItems({}, { title: 'Dig', parent: 'task-0', status: 'completed' });

  expect(tasks).toMatchObject([{ checklist: [{ title: 'Dig', isCompleted: true }] }]);
});

test('a task that has only notes is kept', () => {
  expect(parseItems({ title: '', notes: 'Beans' }).tasks).toMatchObject([
    { title: 'Untitled task', notes: 'Beans' },
  ]);
});

test('counts deleted and empty tasks as omitted', () => {
  expect(parseItems({}, { deleted: true }, { title: '' }).omissions).toEqual(['deleted', 'empty']);
});
