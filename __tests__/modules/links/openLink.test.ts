import fc from 'fast-check';
import { openLink } from '../../../src/modules/links/openLink';
import {
  createShopLink,
  parseShopLink,
} from '../../../src/modules/links/shopLink';
import { getShopRequestStore } from '../../../src/store/shopRequest.store';
import { readAccountList } from '../../support/accounts';
import { getPuuid, setUpHarness } from '../../support/harness';

const COLLECTOR_ID = getPuuid('collector');
const IMMORTAL_ID = getPuuid('immortal');

const harness = setUpHarness();

/** Opens `link` while the immortal is active. */
const openLinkWithTwoAccounts = async (link: string) => {
  const { services, scopes } = await harness.launchWithAccounts([
    'collector',
    'immortal',
  ]);
  await openLink(services, link);
  return {
    activeId: (await readAccountList(services)).activeId,
    requestedId: scopes.find(
      scope => getShopRequestStore(scope).getState().isRequested,
    )?.accountId,
  };
};

test.each([
  [`buyphase://shop?account=${COLLECTOR_ID}`, COLLECTOR_ID],
  [`buyphase://shop/?tab=More&account=${COLLECTOR_ID}#reveal`, COLLECTOR_ID],
  ['buyphase://shop', IMMORTAL_ID],
  ['buyphase://shop?account=unknown', IMMORTAL_ID],
  ['buyphase://shop?account=%', IMMORTAL_ID],
])('%s opens the shop of %s', async (link, expectedId) => {
  expect(await openLinkWithTwoAccounts(link)).toEqual({
    activeId: expectedId,
    requestedId: expectedId,
  });
});

test.each([
  `buyphase://settings?account=${COLLECTOR_ID}`,
  `other://shop?account=${COLLECTOR_ID}`,
  'not a link',
])('%s is ignored', async link => {
  expect(await openLinkWithTwoAccounts(link)).toEqual({
    activeId: IMMORTAL_ID,
    requestedId: undefined,
  });
});

test('any account id survives a round trip through a link', () => {
  fc.assert(
    fc.property(fc.string(), accountId => {
      expect(parseShopLink(createShopLink(accountId))).toEqual({ accountId });
    }),
  );
});
