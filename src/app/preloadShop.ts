import { loadActiveSnapshot } from '../modules/shop/activeShop';
import type { Services } from '../services/types';
import { ignoreError } from '../utils/promises';

/** Lets the first frame draw the cards instead of a skeleton. The Shop reports a failed read. */
export const preloadShop = async (services: Services) => {
  await loadActiveSnapshot(services).catch(ignoreError);
};
