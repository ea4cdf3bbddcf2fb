import { act, screen } from '@testing-library/react-native';

import { FAKE_PRODUCT_IDS } from '@dev/Fakes/FakeBillingModule';
import { renderApp } from '@test/renderApp';
import { advanceTime, pressControl } from '@test/userActions';

const YEARLY_PURCHASE = { productId: FAKE_PRODUCT_IDS.yearly, isPending: false };

async function openScreen(name, options = {}) {
  const { runtime, services } = await renderApp({ entitlement: 'none', ...options });
  act(() => runtime.events.emit('navigate', { name }));
  await advanceTime(0);
  return services;
}

test('a Pro screen says why it is locked, and opens after buying the selected plan', async () => {
  const { billing } = await openScreen('Routines');
  expect(screen.getByText('Routines are part of Pro')).toBeOnTheScreen();

  await pressControl('Monthly, $2.99 per month');
  await pressControl('Subscribe');

  expect(billing.getEntitlement().activePlan).toBe('monthly');
  expect(screen.getByRole('heading', { name: 'Routines' })).toBeOnTheScreen();
});

test.each([
  ['canceled', 'Purchase canceled'],
  ['failed', 'The purchase didn’t go through'],
  ['hang', /^No answer from/],
])(
  'the purchase response "%s" is explained and can be retried',
  async (storeResponse, expectedText) => {
    const { billing } = await openScreen('Routines', { storeResponse });

    await pressControl('Subscribe');
    await advanceTime(90_000);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    billing.store.response = 'purchased';
    await pressControl('Subscribe');

    expect(billing.getEntitlement().isPro).toBe(true);
  },
);

test('a pending purchase unlocks the screen once it is approved', async () => {
  const { billing } = await openScreen('Routines', { storeResponse: 'pending' });
  await pressControl('Subscribe');
  expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen();
  expect(screen.getByLabelText('Subscribe')).toBeDisabled();

  await act(async () => billing.store.publishPurchases([YEARLY_PURCHASE]));

  expect(screen.getByRole('heading', { name: 'Routines' })).toBeOnTheScreen();
});

test.each(['unavailable', 'unresponsive'])(
  'prices load again after the store was %s',
  async (storeResponse) => {
    const { billing } = await openScreen('Routines', { storeResponse });
    await advanceTime(15_000);
    expect(screen.getByText('Prices aren’t available right now')).toBeOnTheScreen();
    billing.store.response = 'purchased';

    await pressControl('Try again');

    expect(screen.getByLabelText('Yearly, $23.99 per year')).toBeChecked();
  },
);

test.each([
  ['purchased', 'No subscription found'],
  ['unavailable', 'Couldn’t restore purchases'],
])(
  'without a subscription, Restore with the response "%s" says "%s"',
  async (storeResponse, expectedText) => {
    await openScreen('Routines', { storeResponse });

    await pressControl('Restore');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('the legal links open the configured addresses', async () => {
  const { system } = await openScreen('Routines');

  await pressControl('Terms of Use');
  await pressControl('Privacy Policy');

  expect(system.openedUrls).toEqual(['https://example.com/terms', 'https://example.com/privacy']);
});

test('Settings shows a restored subscription', async () => {
  const { billing } = await openScreen('Settings');
  billing.store.restorablePurchases = [YEARLY_PURCHASE];

  await pressControl('Restore purchases');

  expect(screen.getByText('Yearly subscription')).toBeOnTheScreen();
});

test('Today gives notice of the end of the trial until the user subscribes', async () => {
  await renderApp({ entitlement: 'trial-ending' });
  expect(screen.getByText('Your free year ends in 10 days')).toBeOnTheScreen();

  await pressControl('See plans');
  await pressControl('Subscribe');
  await pressControl('Continue');

  expect(screen.queryByText(/Your free year/, { includeHiddenElements: true })).toBeNull();
});
