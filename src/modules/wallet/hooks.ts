import { useStoredQuery } from '../../hooks/useStoredQuery';
import { walletQuery } from './api';

export const useWallet = () => useStoredQuery(walletQuery);
