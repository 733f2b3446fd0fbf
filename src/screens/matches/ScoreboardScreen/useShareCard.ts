import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/format';
import { useActiveAccount } from '../../../modules/accounts/hooks';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import { useQueueName } from '../../../modules/matches/hooks';
import {
  getTeamColor,
  listTeamPlayers,
} from '../../../modules/matches/scoreboard';
import { findPlayer, summarizeMatch } from '../../../modules/matches/summary';
import type { ArchiveEntry } from '../../../modules/matches/types';
import { useTierName } from '../../../modules/rank/hooks';
import {
  isRankedTier,
  normalizeTier,
  UNRANKED_TIER,
} from '../../../modules/rank/tiers';
import { useScope } from '../../../services/account/context';
import {
  joinDetails,
  useMatchLabels,
} from '../../shared/matches/useMatchLabels';

export const useShareCard = ({ match, rating }: ArchiveEntry) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { accountId } = useScope();
  const account = useActiveAccount();
  const labels = useMatchLabels();
  const mode = useQueueName()(match.queueId);
  const maps = useCatalogueTable('maps');
  const agents = useCatalogueTable('agents');

  const player = findPlayer(match, accountId);
  const tier = normalizeTier(
    rating?.tierAfter ?? player?.tier ?? UNRANKED_TIER,
    match.actId ?? '',
  );
  const tierName = useTierName(tier);
  const summary = summarizeMatch(match, accountId);
  const result = labels.describeResult(summary);
  const map = maps.data?.findRow(match.mapId);
  const teamColor = getTeamColor(player?.teamId);

  return {
    isCatalogueSettled: [maps, agents].every(
      table => table.data || table.failure,
    ),
    summary,
    rating,
    result,
    headline: map
      ? t('matches.share.resultOnMap', { result: result.title, map: map.name })
      : result.title,
    date: formatDate(match.startedAt),
    medals: player?.medals ?? [],
    playerName: account?.gameName,
    playerDetails: joinDetails(
      isRankedTier(tier) ? tierName : mode,
      teamColor && t(`matches.scoreboard.sections.${teamColor}`),
    ),
    mapUrl: map?.splashUrl ?? null,
    agentUrls: listTeamPlayers(match, player?.teamId).map(
      ({ agentId }) => agents.data?.findRow(agentId)?.imageUrl ?? null,
    ),
  };
};

export type ShareCardContent = ReturnType<typeof useShareCard>;
