import { useStoredQuery } from '../../hooks/useStoredQuery';
import { inventoryQuery } from './api';
import { getOwnedIds } from './ownership';

export const useInventory = () => useStoredQuery(inventoryQuery);

/** `itemId` is a level id for skins and charms. False until the inventory is loaded. */
export const useIsOwned = (itemId: string) => {
  const { data: inventory } = useInventory();
  return inventory !== undefined && getOwnedIds(inventory).has(itemId);
};
