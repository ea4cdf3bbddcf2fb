import { runInPrebuild } from './prebuild';

test('the billing settings reach the configuration that the app reads', () => {
  const config = JSON.parse(runInPrebuild('expo', ['config', '--type', 'public', '--json']));

  expect(config.extra.billing).toEqual({
    productIds: { yearly: 'test.yearly', monthly: 'test.monthly' },
    privacyPolicyUrl: 'https://example.com/privacy',
    termsOfUseUrl: 'https://example.com/terms',
  });
});
