import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { IconButton } from '../../../components/IconButton';
import { ResourceView } from '../../../components/ResourceView';
import { Segmented } from '../../../components/Segmented';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import type { MatchListEntry } from '../../../modules/matches/types';
import { useMatchList } from '../../../modules/matches/useMatchList';
import { TabScreen } from '../../shared/TabScreen';
import { MatchesSkeleton } from '../components/MatchesSkeleton';
import { ModeFilter } from '../components/ModeFilter';
import { EmptyHistory } from '../components/EmptyHistory';
import { RECENT_MATCH_COUNT } from '../../shared/matches/OutcomeStrip';
import { StatsHeader } from '../components/StatsHeader';
import { MATCH_VIEWS, MatchList, type MatchView } from './components/MatchList';

const selectRecentSummaries = (entries: MatchListEntry[] | undefined) =>
  (entries ?? [])
    .flatMap(entry => entry.summary ?? [])
    .slice(0, RECENT_MATCH_COUNT);

export const MatchesScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [view, setView] = useState<MatchView>('history');
  const { resource, queueId, selectQueue, isLoadingMore, loadMore } =
    useMatchList();
  // Keeps its identity when an older page is added, so that the header does not re-render.
  const recentSummaries = useShallow(selectRecentSummaries)(resource.data);
  // Read alongside the matches, so that the first rows already have their names.
  useCatalogueTable('maps');
  useCatalogueTable('agents');
  useCatalogueTable('queues');

  return (
    <TabScreen
      title={t('common.tabs.matches')}
      actions={
        <IconButton
          icon={ChartColumn}
          label={t('matches.breakdown.open')}
          isDisabled={resource.data === undefined}
          onPress={() => navigation.navigate('MatchStats')}
        />
      }
    >
      <ResourceView
        resource={resource}
        skeleton={<MatchesSkeleton />}
        empty={queueId === null ? <EmptyHistory /> : undefined}
      >
        {entries => (
          <MatchList
            entries={entries}
            view={view}
            hasSyncFailed={resource.failure !== null}
            isLoadingMore={isLoadingMore}
            onEndReached={loadMore}
            onRefresh={resource.reload}
          >
            <StatsHeader summaries={recentSummaries} caption="lastMatches" />
            <Segmented
              label={t('matches.views.label')}
              options={MATCH_VIEWS.map(value => ({
                value,
                label: t(`matches.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
            <ModeFilter queueId={queueId} onChange={selectQueue} />
          </MatchList>
        )}
      </ResourceView>
    </TabScreen>
  );
};
