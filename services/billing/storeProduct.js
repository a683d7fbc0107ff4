import appConfig from '../../app.json';

/** The product ID of Dapple Plus in App Store Connect and in the Play Console. */
export const PRODUCT_ID = 'dapple_plus';

/** The ID of the product's weekly base plan in the Play Console. */
export const BASE_PLAN_ID = 'weekly';

export const APP_STORE_MANAGEMENT_URL = 'https://apps.apple.com/account/subscriptions';

export const PLAY_MANAGEMENT_URL =
  'https://play.google.com/store/account/subscriptions' +
  `?sku=${PRODUCT_ID}&package=${appConfig.expo.android.package}`;
