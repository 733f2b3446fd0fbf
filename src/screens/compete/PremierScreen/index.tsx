import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../components/ResourceView';
import { ScrollContent } from '../../../components/ScrollContent';
import { usePremierTeam } from '../../../modules/premier/hooks';
import { spacing } from '../../../theme';
import { PushedScreen } from '../../shared/PushedScreen';
import { MatchesSection } from './components/MatchesSection';
import { MembersSection } from './components/MembersSection';
import { NoTeam } from './components/NoTeam';
import { PremierSkeleton } from './components/PremierSkeleton';
import { SeasonRecord } from './components/SeasonRecord';
import { TeamHero } from './components/TeamHero';
import { TournamentsSection } from './components/TournamentsSection';

export const PremierScreen = () => {
  const { t } = useTranslation();
  const premierTeam = usePremierTeam();

  return (
    <PushedScreen title={t('compete.premier.title')}>
      <ScrollContent gap={spacing.md} onRefresh={premierTeam.reload}>
        <ResourceView resource={premierTeam} skeleton={<PremierSkeleton />}>
          {team =>
            team ? (
              <>
                <TeamHero team={team} />
                {team.season && <SeasonRecord season={team.season} />}
                <MembersSection members={team.members} />
                <TournamentsSection
                  tournaments={team.season?.tournaments ?? []}
                />
                <MatchesSection matches={team.season?.matches ?? []} />
              </>
            ) : (
              <NoTeam onReload={premierTeam.reload} />
            )
          }
        </ResourceView>
      </ScrollContent>
    </PushedScreen>
  );
};
