import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../../components/ChipRow';
import { ScrollList } from '../../../../components/ScrollList';
import { Segmented } from '../../../../components/Segmented';
import { useClock } from '../../../../hooks/useClock';
import { listEsportsRows } from '../../../../modules/esports/rows';
import type {
  EsportsRow,
  EsportsSchedule,
  EsportsView,
} from '../../../../modules/esports/types';
import { getLocalDayStart } from '../../../../utils/time';
import { DayHeader } from '../../../shared/DayHeader';
import { MatchCard } from './MatchCard';
import { NoMatches } from './NoMatches';

interface ScheduleListProps {
  schedule: EsportsSchedule;
  onReload(): Promise<unknown>;
}

const VIEWS: readonly EsportsView[] = ['schedule', 'results'];

const getRowKey = (row: EsportsRow) => row.key;
const getRowType = (row: EsportsRow) => row.type;
const renderRow = ({ item }: { item: EsportsRow }) =>
  item.type === 'day' ? (
    <DayHeader dayStart={item.dayStart} />
  ) : (
    <MatchCard match={item.match} />
  );

export const ScheduleList = ({ schedule, onReload }: ScheduleListProps) => {
  const { leagues, matches } = schedule;
  const { t } = useTranslation();
  const [view, setView] = useState<EsportsView>('schedule');
  const [selectedLeagueId, setSelectedLeagueId] = useState<string | null>(null);
  // A refresh can remove the selected league.
  const leagueId =
    leagues.find(({ id }) => id === selectedLeagueId)?.id ?? null;
  const todayStart = useClock(getLocalDayStart);
  const rows = useMemo(
    () => listEsportsRows(matches, { view, leagueId, todayStart }),
    [matches, view, leagueId, todayStart],
  );

  return (
    <ScrollList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      onRefresh={onReload}
      header={
        <>
          <Segmented
            label={t('compete.esports.title')}
            options={VIEWS.map(value => ({
              value,
              label: t(`compete.esports.views.${value}`),
            }))}
            value={view}
            onChange={setView}
          />
          {leagues.length > 0 && (
            <ChipRow
              label={t('compete.esports.league')}
              options={[
                { value: null, label: t('compete.esports.allLeagues') },
                ...leagues.map(({ id, name }) => ({ value: id, label: name })),
              ]}
              value={leagueId}
              onChange={setSelectedLeagueId}
            />
          )}
        </>
      }
      empty={
        <NoMatches
          view={view}
          isFiltered={leagueId !== null}
          onClearFilter={() => setSelectedLeagueId(null)}
          onReload={onReload}
        />
      }
    />
  );
};
