import { APP_NAME } from '../../config/app';
import { getTranslator } from '../../i18n';
import type { Services } from '../../services/types';
import { getAccountsStore } from '../../store/accounts.store';
import { listFreeSlots } from '../accounts/slots';
import type { Account } from '../accounts/types';
import { createShopLink } from '../links/shopLink';
import { getLanguage } from '../settings/language';
import { describeHits } from '../shop/describeHits';
import type { SkinListing } from '../shop/types';

/** Keyed by slot, so that it can be cancelled when the account id is no longer known. */
const getNotificationId = (slot: number) => `wishlistHits-${slot}`;

/** Shows one notification for all of `hits`, or none if there are no hits. */
export const showHitNotification = async (
  services: Services,
  { id, slot, gameName, tag }: Account,
  hits: readonly SkinListing[],
) => {
  const t = getTranslator(getLanguage(services));
  const text = describeHits(hits, t);
  if (text) {
    await services.device.notifications.show({
      id: getNotificationId(slot),
      title: gameName ? `${gameName}#${tag}` : APP_NAME,
      body: text.detail ? `${text.message}: ${text.detail}` : text.message,
      link: createShopLink(id),
      channel: { id: 'wishlistHits', name: t('alerts.wishlistHits.title') },
    });
  }
};

export const cancelHitNotification = ({ device }: Services, slot: number) =>
  device.notifications.cancel(getNotificationId(slot));

/** Cancels the notifications of removed accounts. */
export const cancelOrphanedNotifications = async (services: Services) => {
  const { accounts } = await getAccountsStore(services).load();
  await Promise.all(
    listFreeSlots(accounts).map(slot => cancelHitNotification(services, slot)),
  );
};
