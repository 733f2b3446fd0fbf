import { getShopQueryOptions } from '../../../src/modules/shop/api';
import { setUpHarness } from '../../support/harness';
import { createResponse } from '../../support/storefront';

const harness = setUpHarness();

const fetchAndGetRetryDelay = async scope => {
  const options = getShopQueryOptions(scope);
  await scope.queryClient.prefetchQuery(options);
  const query = scope.queryClient.getQueryCache().find(options);
  return query.options.refetchInterval(query);
};

const serveEndedShop = () =>
  harness.standIn.overrideReply({
    urlIncludes: 'storefront',
    body: createResponse({ remainingSeconds: 0 }),
  });

test('an ended shop is retried after 5, 15 and 60 seconds, and again after a later fetch', async () => {
  const scope = await harness.launchSignedIn();
  await serveEndedShop();

  for (const expectedDelayMs of [5000, 15_000, 60_000, false, 5000]) {
    expect(await fetchAndGetRetryDelay(scope)).toBe(expectedDelayMs);
  }
});

test('the retries stop when the new shop arrives', async () => {
  const scope = await harness.launchSignedIn();
  await serveEndedShop();
  await fetchAndGetRetryDelay(scope);

  await harness.standIn.clearOverrides();
  await harness.standIn.rotateShop();

  expect(await fetchAndGetRetryDelay(scope)).toBe(false);
});
