import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../../components/RowGroup';
import { getAverageTier, type Team } from '../../../../modules/lobby/teams';
import { useTierName } from '../../../../modules/rank/hooks';
import { isRankedTier } from '../../../../modules/rank/tiers';
import { PlayerRow } from './PlayerRow';
import { TeamSection } from './TeamSection';

export const TeamCard = ({ team: { side, players } }: { team: Team }) => {
  const { t } = useTranslation();
  const averageTier = getAverageTier(players.flatMap(({ tier }) => tier ?? []));
  const averageTierName = useTierName(averageTier);

  return (
    <TeamSection
      side={side}
      caption={
        isRankedTier(averageTier)
          ? t('lobby.averageRank', { rank: averageTierName })
          : null
      }
    >
      <RowGroup>
        {players.map(player => (
          <PlayerRow key={player.puuid} player={player} />
        ))}
      </RowGroup>
    </TeamSection>
  );
};
