import { useTranslation } from 'react-i18next';
import { useActiveAccount } from '../../../modules/accounts/hooks';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import { getHeadshotRate } from '../../../modules/matches/stats';
import { getCombatScore } from '../../../modules/matches/summary';
import type { Match, MatchPlayer } from '../../../modules/matches/types';
import {
  joinAccessibleName,
  NO_VALUE,
  useMatchLabels,
} from '../../shared/matches/useMatchLabels';
import { getPartyLetter } from './components/PartyDot';

/** Until a player's name has been looked up, the row shows the agent's name. */
export const usePlayerLabels = (
  match: Match,
  player: MatchPlayer,
  position: number | undefined,
) => {
  const { t } = useTranslation();
  const labels = useMatchLabels();
  const account = useActiveAccount();
  const agent = useCatalogueTable('agents').data?.findRow(player.agentId);

  const { stats, partyIndex } = player;
  const isOwn = player.puuid === account?.id;
  const gameName = (player.name ?? (isOwn ? account : undefined))?.gameName;
  const isHidden = gameName === '';
  const name = isHidden
    ? t('common.hidden')
    : (gameName ?? agent?.name ?? t('common.player'));
  const combatScore = getCombatScore(match, player);
  const score = labels.formatScore(
    match.isRoundBased ? combatScore : stats?.score,
  );
  const performanceScore = labels.formatPerformanceScore(stats);
  const headshots = labels.formatHeadshotRate(
    stats && getHeadshotRate([stats]),
  );

  return {
    isOwn,
    isHidden,
    name,
    agentImageUrl: agent?.imageUrl ?? null,
    kda: stats ? labels.formatKda(stats) : NO_VALUE,
    score,
    performanceScore,
    headshots,
    accessibleName: joinAccessibleName(
      position !== undefined &&
        t('matches.placing', { position, teamCount: match.teams.length }),
      name,
      isOwn && t('common.you'),
      gameName !== undefined && agent?.name,
      stats && labels.describeKda(stats),
      match.isRoundBased
        ? labels.formatCombatScore(combatScore)
        : t('matches.scoreValue', { value: score }),
      performanceScore,
      headshots,
      ...player.medals.map(medal => t(`matches.medals.${medal}`)),
      partyIndex !== undefined &&
        t('matches.scoreboard.party', { letter: getPartyLetter(partyIndex) }),
    ),
  };
};
