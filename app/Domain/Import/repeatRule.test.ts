import { convertRepeatRule } from './repeatRule';

const DUE_FIELDS = { due: '2027-03-25' };

test.each([
  ['RRULE:FREQ=DAILY;INTERVAL=3', { frequency: 'daily', interval: 3 }],
  ['FREQ=WEEKLY;BYDAY=SU,TH;WKST=MO', { frequency: 'weekly', weekdays: [0, 4] }],
  ['FREQ=DAILY;BYDAY=MO,TU', { frequency: 'weekly', weekdays: [1, 2] }],
  ['FREQ=MONTHLY;BYMONTHDAY=25', { frequency: 'monthly', anchorDate: '2027-03-25' }],
  ['FREQ=YEARLY;BYMONTH=3;BYMONTHDAY=25', { frequency: 'yearly', anchorDate: '2027-03-25' }],
])('converts %s', (ruleText, recurrence) => {
  expect(convertRepeatRule(ruleText, DUE_FIELDS)).toMatchObject({
    recurrence,
    unsupportedSchedule: undefined,
  });
});

test.each([
  'FREQ=MONTHLY;BYDAY=4TH',
  'FREQ=MONTHLY;BYMONTHDAY=1,15',
  'FREQ=DAILY;BYMONTHDAY=25',
  'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TH;WKST=SU',
  'FREQ=HOURLY',
  'FREQ=DAILY;INTERVAL=5000',
  'ERULE:NAME=CUSTOM',
])('reports %s instead of approximating it', (ruleText) => {
  expect(convertRepeatRule(ruleText, DUE_FIELDS)).toEqual({
    unsupportedSchedule: `Original repeat: ${ruleText}`,
  });
});

test('converts a rule that has an end, and reports it', () => {
  expect(convertRepeatRule('FREQ=DAILY;COUNT=5', DUE_FIELDS)).toMatchObject({
    recurrence: { frequency: 'daily' },
    unsupportedSchedule: 'Original repeat: FREQ=DAILY;COUNT=5',
  });
});
