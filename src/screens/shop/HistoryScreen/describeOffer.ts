import type { TFunction } from 'i18next';
import type { CatalogueTable, Skin } from '../../../modules/catalogue/types';
import type { Offer } from '../../../modules/shop/types';

/** Undefined until the table is loaded. */
export type SkinTable = CatalogueTable<Skin> | undefined;

/** The catalogue's current row wins over the description stored with the offer. */
export const describeOffer = (offer: Offer, skins: SkinTable, t: TFunction) => {
  const { name, rarity, imageUrl } = skins?.findRow(offer.skinLevelId) ?? offer;
  return { name: name ?? t('common.unknownItem'), rarity, imageUrl };
};
