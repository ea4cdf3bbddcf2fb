import { useEffect, useState } from 'react';

import { useServices } from '@Contexts/RuntimeContext';
import type { Offer } from '@Domain/Subscription/offer';
import { withTimeout } from '@Services/withTimeout';

const OFFERS_TIMEOUT_MS = 15_000;

interface OffersState {
  status: 'loading' | 'loaded' | 'unavailable';
  offers: Offer[];
}

const LOADING_STATE: OffersState = { status: 'loading', offers: [] };

export function useOffers(): OffersState & { reloadOffers: () => void } {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (state.status !== 'loading') return;
    withTimeout(billing.listOffers(), OFFERS_TIMEOUT_MS).then(
      (offers) => setState({ status: 'loaded', offers }),
      () => setState({ status: 'unavailable', offers: [] }),
    );
  }, [billing, state]);

  return { ...state, reloadOffers: () => setState(LOADING_STATE) };
}
