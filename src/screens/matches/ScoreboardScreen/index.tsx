import { ResourceView } from '../../../components/ResourceView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { listScoreboardSections } from '../../../modules/matches/scoreboard';
import { useScoreboard } from '../../../modules/matches/useScoreboard';
import type { ScreenProps } from '../../../navigation/types';
import { useScope } from '../../../services/account/context';
import { spacing } from '../../../theme';
import { NamesNotice } from './components/NamesNotice';
import { RoundStrip } from './components/RoundStrip';
import { ScoreboardHeader } from './components/ScoreboardHeader';
import { TeamSection, TeamSkeleton } from './components/TeamSection';

export const ScoreboardScreen = ({ route }: ScreenProps<'Scoreboard'>) => {
  const { accountId } = useScope();
  const scoreboard = useScoreboard(route.params.matchId);

  return (
    <Screen isEdgeToEdge>
      <ScoreboardHeader
        match={scoreboard.match.data}
        rating={scoreboard.rating}
      />
      <ResourceView
        resource={scoreboard.match}
        skeleton={
          <>
            <TeamSkeleton />
            <TeamSkeleton />
          </>
        }
      >
        {match => (
          <ScrollContent gap={spacing.sm}>
            <NamesNotice names={scoreboard.names} />
            {listScoreboardSections(match, accountId).map((section, index) => (
              <TeamSection key={index} match={match} section={section} />
            ))}
            <RoundStrip match={match} />
          </ScrollContent>
        )}
      </ResourceView>
    </Screen>
  );
};
