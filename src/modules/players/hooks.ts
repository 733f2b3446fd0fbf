import { useStoredQuery } from '../../hooks/useStoredQuery';
import { accountLevelQuery } from './api';

export const useAccountLevel = () =>
  useStoredQuery(accountLevelQuery).data?.level;
