import { useStoredQuery } from '../../hooks/useStoredQuery';
import { premierTeamQuery } from './api';

/** `data` is null for a player with no team. With `enabled: false` only the stored team is read. */
export const usePremierTeam = ({ enabled = true } = {}) =>
  useStoredQuery(premierTeamQuery, { enabled });
