import { useInventory } from '../../../../modules/inventory/hooks';

/** Keeps the inventory current while every card is face down, so that a reveal shows ownership at once. */
export const InventoryLoader = () => {
  useInventory();
  return null;
};
