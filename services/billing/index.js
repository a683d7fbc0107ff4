import { Platform } from 'react-native';

import { storeBillingModule } from '../../modules/store-billing';
import { createStoreBilling } from './storeBilling';

/** @returns {import('./storeBilling').Billing} Billing on this device's store. */
export function createBilling() {
  return createStoreBilling({ nativeModule: storeBillingModule, platform: Platform.OS });
}
