import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResourceView } from '../../../../components/ResourceView';
import { RowGroup } from '../../../../components/RowGroup';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Skeleton } from '../../../../components/Skeleton';
import { StateCard } from '../../../../components/StateCard';
import type { Resource } from '../../../../hooks/types';
import { useWeeklyMissions } from '../../../../modules/missions/hooks';
import type { Contracts } from '../../../../modules/pass/types';
import { passStyles } from '../styles';
import { MissionRow } from './MissionRow';
import { MissionTimer } from './MissionTimer';

export const MissionsSection = ({
  contracts,
}: {
  contracts: Resource<Contracts>;
}) => {
  const { t } = useTranslation();
  const weeklyMissions = useWeeklyMissions(contracts);

  return (
    <View style={passStyles.section}>
      <SectionHeader
        title={t('pass.missions.title')}
        trailing={
          weeklyMissions.data && (
            <MissionTimer weeklyMissions={weeklyMissions.data} />
          )
        }
      />
      <ResourceView
        resource={weeklyMissions}
        hidesNotice
        skeleton={<Skeleton height={236} />}
        isEmpty={({ missions }) => missions.length === 0}
        empty={
          <StateCard
            icon={ListChecks}
            title={t('pass.missions.empty.title')}
            message={t('pass.missions.empty.message')}
          />
        }
      >
        {({ missions }) => (
          <RowGroup>
            {missions.map(mission => (
              <MissionRow key={mission.id} mission={mission} />
            ))}
          </RowGroup>
        )}
      </ResourceView>
    </View>
  );
};
