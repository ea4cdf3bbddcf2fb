import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';

import type { Clock } from '@Services/Clock/Clock';
import type { KeyValueStore } from '@Services/KeyValueStore/KeyValueStore';

import type { Billing, BillingConfig } from './Billing';
import type { BillingModule } from './BillingModule';
import { StoreBilling } from './StoreBilling';

export function createDeviceBilling(keyValueStore: KeyValueStore, clock: Clock): Billing {
  const config: BillingConfig = Constants.expoConfig?.extra?.billing ?? { productIds: {} };
  const billingModule = requireNativeModule<BillingModule>('DaybraidBilling');
  return new StoreBilling(config, billingModule, keyValueStore, clock);
}
