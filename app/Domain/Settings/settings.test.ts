import { settingsSchema } from './settings';

test.each([0, 1_441, 2.5, '45'])(
  'a default estimate of %j falls back to 30',
  (defaultEstimateMin) => {
    expect(settingsSchema.parse({ defaultEstimateMin }).defaultEstimateMin).toBe(30);
  },
);
