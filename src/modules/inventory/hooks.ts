import { useStoredQuery } from '../../hooks/useStoredQuery';
import { inventoryQuery } from './api';

export const useInventory = () => useStoredQuery(inventoryQuery);
