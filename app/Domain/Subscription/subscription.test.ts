import { createProject, indexById, parseInstant } from '@test/factories';

import { billingFactsSchema, isTrialEnding, resolveEntitlement } from './entitlement';
import { calculateYearlySavingsPercent } from './offer';
import { countRemainingProjectSlots } from './projectLimit';
import { getTrialEnd } from './trial';

test.each([
  ['2027-03-10T08:50Z', '2028-03-10T08:50Z'],
  ['2028-02-29T23:00Z', '2029-02-28T23:00Z'],
])('a trial that starts at %s ends at %s', (start, expectedEnd) => {
  expect(getTrialEnd(Date.parse(start))).toBe(Date.parse(expectedEnd));
});

test.each([
  ['2028-06-05', undefined, false],
  ['2028-06-06', undefined, true],
  ['2028-06-20', undefined, true],
  ['2028-06-21', undefined, false],
  ['2028-06-10', 'yearly', false],
])(
  'on %s with plan %s, notice of a trial that ends on 20 June is %s',
  (today, activePlan, expected) => {
    const facts = billingFactsSchema.parse({
      trialStartedAt: parseInstant('2027-06-20T12:00'),
      activePlan,
    });

    expect(isTrialEnding(resolveEntitlement(facts, parseInstant(`${today}T09:00`)), today)).toBe(
      expected,
    );
  },
);

test.each([
  [['active', 'onHold', 'completed', 'dropped'], false, 2],
  [['active', 'active', 'active'], false, 0],
  [['active', 'active', 'active', 'active'], false, 0],
  [['active', 'active', 'active', 'active'], true, Infinity],
])('projects %j with isPro %s leave %d slots', (statuses, isPro, expectedCount) => {
  const projects = indexById(statuses.map((status) => createProject({ status })));

  expect(countRemainingProjectSlots(projects, isPro)).toBe(expectedCount);
});

test.each([
  [{ yearly: 20, monthly: 5 }, 66],
  [{ yearly: 70, monthly: 5 }, 0],
  [{ yearly: 20 }, 0],
])('prices %j save %d%% on the yearly plan', (prices, expectedPercent) => {
  const offers = Object.entries(prices).map(([plan, price]) => ({ plan, price }));

  expect(calculateYearlySavingsPercent(offers)).toBe(expectedPercent);
});
