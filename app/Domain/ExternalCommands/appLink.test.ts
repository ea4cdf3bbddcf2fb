import { createAppLink, parseAppLink } from './appLink';

test.each([
  ['daybraid://today', { name: 'Today' }],
  ['DAYBRAID://Inbox/', { name: 'Inbox' }],
  ['daybraid://focus?start=true', { name: 'Focus' }],
  ['daybraid://routines#top', { name: 'Routines' }],
  ['daybraid://routine?id=water', { name: 'RoutineDetail', params: { routineId: 'water' } }],
])('%s only opens %j', (url, expectedTarget) => {
  expect(parseAppLink(url)).toEqual({ type: 'openScreen', payload: expectedTarget });
});

test.each([
  ['daybraid://capture', undefined],
  ['daybraid://capture?text=Caf%C3%A9%20%26%20cake', 'Café & cake'],
  ['daybraid://capture?text=100%', '100%'],
])('%s opens capture with the text %j', (url, expectedText) => {
  expect(parseAppLink(url)).toEqual({ type: 'openCapture', payload: { text: expectedText } });
});

test('a task link preserves an id with reserved characters', () => {
  const taskId = 'series:1/a b&c#d+e';

  expect(parseAppLink(createAppLink('task', taskId)).payload.params).toEqual({ taskId });
});

test.each([
  '',
  'daybraid://',
  'daybraid://task',
  'daybraid://completeTask?id=task',
  'daybraid://task/delete?id=task',
  'daybraid://dataUrl=daybraidShareKey#text',
  'https://today',
])('ignores %j', (url) => {
  expect(parseAppLink(url)).toBeUndefined();
});
