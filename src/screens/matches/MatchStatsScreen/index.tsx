import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../components/ResourceView';
import { ScrollList } from '../../../components/ScrollList';
import { Segmented } from '../../../components/Segmented';
import { filterByQueue } from '../../../modules/matches/selection';
import {
  calculateGroupStats,
  type GroupField,
} from '../../../modules/matches/stats';
import { useStoredMatches } from '../../../modules/matches/useMatchList';
import { PushedScreen } from '../../shared/PushedScreen';
import { MatchesSkeleton } from '../components/MatchesSkeleton';
import { ModeFilter } from '../components/ModeFilter';
import { EmptyHistory } from '../components/EmptyHistory';
import { StatsHeader } from '../components/StatsHeader';
import { GroupRow } from './components/GroupRow';

const WHOLE_ARCHIVE = { queueId: null, count: Infinity };
const GROUP_FIELDS: GroupField[] = ['agentId', 'mapId'];

export const MatchStatsScreen = () => {
  const { t } = useTranslation();
  const [field, setField] = useState<GroupField>('agentId');
  const [queueId, setQueueId] = useState<string | null>(null);
  const matches = useStoredMatches(WHOLE_ARCHIVE);
  const summaries = useMemo(
    () =>
      filterByQueue(matches.data ?? [], queueId).flatMap(
        entry => entry.summary ?? [],
      ),
    [matches.data, queueId],
  );
  const groups = useMemo(
    () => calculateGroupStats(summaries, field),
    [summaries, field],
  );

  return (
    <PushedScreen title={t('matches.breakdown.title')}>
      <ResourceView
        resource={matches}
        skeleton={<MatchesSkeleton />}
        empty={<EmptyHistory />}
      >
        {() => (
          <ScrollList
            data={groups}
            keyExtractor={group => String(group.id)}
            renderItem={({ item }) => <GroupRow field={field} {...item} />}
            header={
              <>
                <StatsHeader summaries={summaries} caption="savedMatches" />
                <Segmented
                  label={t('matches.views.label')}
                  options={GROUP_FIELDS.map(value => ({
                    value,
                    label: t(`matches.breakdown.${value}`),
                  }))}
                  value={field}
                  onChange={setField}
                />
                <ModeFilter queueId={queueId} onChange={setQueueId} />
              </>
            }
          />
        )}
      </ResourceView>
    </PushedScreen>
  );
};
