import { useStoredQuery } from '../../hooks/useStoredQuery';
import { getMemberNamesQuery, getOpponentQuery, premierTeamQuery } from './api';
import type { PremierMatch, PremierMember } from './types';

/** `data` is null for a player with no team. With `enabled: false` only the stored team is read. */
export const usePremierTeam = ({ enabled = true } = {}) =>
  useStoredQuery(premierTeamQuery, { enabled });

export const useMemberNames = (members: readonly PremierMember[]) =>
  useStoredQuery(getMemberNamesQuery(members.map(member => member.puuid)));

/** Undefined until the name is known; a disbanded team's never is. */
export const useOpponentName = ({ opponentId }: PremierMatch) =>
  useStoredQuery(getOpponentQuery(opponentId ?? ''), {
    enabled: opponentId !== null,
  }).data;
