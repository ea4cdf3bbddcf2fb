import type { ComponentProps, ReactNode } from 'react';

import { FooterBanner } from '@Components/Feedback/FooterBanner';

import { STORE_NAME } from './storeName';
import type { CheckoutStatus } from './useCheckout';

const BANNERS: Partial<Record<CheckoutStatus, ComponentProps<typeof FooterBanner>>> = {
  pending: {
    icon: 'hourglass',
    title: 'Your purchase is pending',
    message: 'Pro unlocks as soon as the payment is approved.',
  },
  canceled: {
    icon: 'close-circle',
    color: 'textSecondary',
    title: 'Purchase canceled',
    message: 'You haven’t been charged.',
  },
  purchaseFailed: {
    icon: 'alert-circle',
    color: 'danger',
    title: 'The purchase didn’t go through',
    message: 'Check your connection and payment method, then try again.',
  },
  timedOut: {
    icon: 'time',
    title: `No answer from ${STORE_NAME} yet`,
    message: 'If you have paid, Pro unlocks as soon as the store confirms it.',
  },
  nothingToRestore: {
    icon: 'search',
    color: 'textSecondary',
    title: 'No subscription found',
    message: `Sign in to ${STORE_NAME} with the account that you subscribed with.`,
  },
  restoreFailed: {
    icon: 'alert-circle',
    color: 'danger',
    title: 'Couldn’t restore purchases',
    message: `Check that you are online and signed in to ${STORE_NAME}.`,
  },
};

/** Explains a purchase or restore that did not unlock Pro. Renders nothing otherwise. */
export function CheckoutBanner({ status }: { status: CheckoutStatus }): ReactNode {
  const banner = BANNERS[status];
  return banner && <FooterBanner {...banner} />;
}
