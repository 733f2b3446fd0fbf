import { ResourceNotice } from '../../../../components/ResourceNotice';
import { ScrollContent } from '../../../../components/ScrollContent';
import type { Resource } from '../../../../hooks/types';
import { useRoster } from '../../../../modules/lobby/playerHooks';
import { groupTeams } from '../../../../modules/lobby/teams';
import type { Lobby } from '../../../../modules/lobby/types';
import { OpponentSlots } from './OpponentSlots';
import { TeamCard } from './TeamCard';

interface RosterProps {
  lobby: Lobby;
  /** The resource that `lobby` came from. */
  poll: Resource<unknown>;
}

export const Roster = ({ lobby, poll }: RosterProps) => {
  const { players, lookups } = useRoster(lobby);
  const { phase, opponentSlots } = lobby;

  return (
    <>
      <ResourceNotice
        resource={
          poll.failure ? poll : { ...lookups, updatedAt: poll.updatedAt }
        }
      />
      <ScrollContent
        onRefresh={() => Promise.all([poll.reload(), lookups.reload()])}
      >
        {groupTeams(players, phase).map(team => (
          <TeamCard key={team.side} team={team} />
        ))}
        {opponentSlots && opponentSlots.count > 0 && (
          <OpponentSlots {...opponentSlots} />
        )}
      </ScrollContent>
    </>
  );
};
