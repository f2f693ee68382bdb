export { expect } from '@playwright/test';

export { STAFF_EMAIL } from '../../dev/scripts/serverProcess';
export { getBarcode, PRODUCTS } from '../../dev/stand-in/catalog/products';
export {
  PRIMARY_SHOP_SLUG,
  STYLE_CODES,
  UNMATCHED_ITEM,
} from '../../dev/stand-in/catalog/scenarios';
export { TEST_START_TIME, type Backend } from './Backend';
export { createLaunchOptions } from './chromium';
export { DEFAULT_PREFERENCES, type PreviewApp } from './PreviewApp';
export { describeVariants, test } from './screenshots';
