import type { Language } from '../../config/languages';
import { getRarityRank } from '../../config/rarities';
import { getTranslator } from '../../i18n';
import { getFormatter } from '../../i18n/format';
import { createShopLink } from '../links/shopLink';
import type { Offer } from '../shop/types';
import type { WidgetRecord } from './types';

interface WidgetSource {
  language: Language;
  accountId: string | null;
  offers: readonly Offer[];
  /** Device time. */
  resetAt: number | null;
}

/** The highest cost. A tie goes to the higher rarity, then to the first. */
const findBestOffer = (offers: readonly Offer[]): Offer | undefined =>
  [...offers].sort(
    (first, second) =>
      (second.cost ?? -1) - (first.cost ?? -1) ||
      getRarityRank(second.rarity) - getRarityRank(first.rarity),
  )[0];

const describeShop = ({ language, accountId, offers }: WidgetSource) => {
  const t = getTranslator(language);
  const offer = findBestOffer(offers);
  if (!offer) {
    const state = accountId === null ? 'signedOut' : 'noShop';
    return {
      title: t(`alerts.widget.${state}.title`),
      detail: t(`alerts.widget.${state}.detail`),
    };
  }
  const price =
    offer.cost === null
      ? t('common.noPrice')
      : getFormatter(language).formatNumber(offer.cost);
  return {
    title: offer.name ?? t('common.unknownItem'),
    detail: t('alerts.widget.bestOffer', { price }),
  };
};

export const createWidgetRecord = (source: WidgetSource): WidgetRecord => {
  const t = getTranslator(source.language);
  return {
    version: 1,
    resetAt: source.resetAt,
    countdownLabel: t('alerts.widget.resetsIn'),
    ...describeShop(source),
    expiredTitle: t('alerts.newShop.title'),
    expiredDetail: t('alerts.newShop.detail'),
    link: createShopLink(source.accountId),
  };
};
