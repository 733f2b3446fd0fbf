import type { AccountScope } from '../../services/account/types';
import { setAccountAvatar } from '../accounts/lifecycle';
import { loadCatalogueTable } from '../catalogue/tables';

/** Keeps the current avatar when the catalogue has no picture for `cardId`. */
export const updateAvatar = async (
  { services, accountId }: AccountScope,
  cardId: string,
) => {
  const cards = await loadCatalogueTable(services, 'cards');
  const imageUrl = cards.findRow(cardId)?.imageUrl;
  if (imageUrl) {
    await setAccountAvatar(services, accountId, imageUrl);
  }
};
