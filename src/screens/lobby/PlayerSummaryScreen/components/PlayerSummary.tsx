import { ResourceView } from '../../../../components/ResourceView';
import { ScrollContent } from '../../../../components/ScrollContent';
import { Skeleton } from '../../../../components/Skeleton';
import {
  usePlayerNames,
  usePlayerRank,
  usePlayerWeapons,
  useRecentMatches,
} from '../../../../modules/lobby/playerHooks';
import type { Lobby, LobbyPlayer } from '../../../../modules/lobby/types';
import { LoadoutRail } from './LoadoutRail';
import { PlayerHero } from './PlayerHero';
import { RankCard } from './RankCard';
import { RecentMatches } from './RecentMatches';

interface PlayerSummaryProps {
  lobby: Lobby;
  lobbyPlayer: LobbyPlayer;
}

export const PlayerSummary = ({ lobby, lobbyPlayer }: PlayerSummaryProps) => {
  const player = usePlayerNames(lobby).addName(lobbyPlayer);
  const rank = usePlayerRank(lobby, player.puuid);
  const weapons = usePlayerWeapons(lobby, player.puuid);
  const matches = useRecentMatches(lobby, player);

  return (
    <ScrollContent
      onRefresh={() => Promise.all([weapons.reload(), matches.reload()])}
    >
      <PlayerHero player={player} />
      <ResourceView
        resource={rank}
        skeleton={<Skeleton height={90} />}
        hidesNotice
      >
        {data => <RankCard rank={data} />}
      </ResourceView>
      <LoadoutRail weapons={weapons} />
      <RecentMatches player={player} matches={matches} />
    </ScrollContent>
  );
};
