import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type PropsWithChildren } from 'react';
import { ScrollList } from '../../../../components/ScrollList';
import type { MatchListEntry } from '../../../../modules/matches/types';
import { groupBy } from '../../../../utils/collections';
import { getLocalDayStart } from '../../../../utils/time';
import { DayHeader } from '../../../shared/DayHeader';
import { MatchRow } from '../../../shared/matches/MatchRow';
import { FailedRow } from './FailedRow';
import { LoadingRow } from './LoadingRow';
import { ProgressRow } from './ProgressRow';

export const MATCH_VIEWS = ['history', 'progress'] as const;

export type MatchView = (typeof MATCH_VIEWS)[number];

interface MatchListProps extends PropsWithChildren {
  entries: MatchListEntry[];
  view: MatchView;
  hasSyncFailed: boolean;
  isLoadingMore: boolean;
  onEndReached(): void;
  onRefresh(): Promise<unknown>;
}

/** A number is the start of the day that the following entries belong to. */
type ListItem = number | MatchListEntry;

const getItemKey = (item: ListItem) =>
  typeof item === 'number' ? String(item) : item.id;

const getItemType = (item: ListItem) => typeof item;

/** `children` is the list's header. */
export const MatchList = ({
  entries,
  view,
  hasSyncFailed,
  isLoadingMore,
  children,
  ...listProps
}: MatchListProps) => {
  const navigation = useNavigation();
  const items = useMemo(
    () =>
      [...groupBy(entries, entry => getLocalDayStart(entry.startedAt))].flat(2),
    [entries],
  );
  const openScoreboard = useCallback(
    (matchId: string) => navigation.navigate('Scoreboard', { matchId }),
    [navigation],
  );

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) => {
      if (typeof item === 'number') {
        return <DayHeader dayStart={item} />;
      }
      const { id, queueId, summary, rating, xp, failureCount } = item;
      if (!summary) {
        return hasSyncFailed || failureCount ? (
          // The key keeps a recycled row from inheriting a retry in progress.
          <FailedRow key={id} matchId={id} queueId={queueId} />
        ) : (
          <LoadingRow />
        );
      }
      const rowProps = { summary, onPress: openScoreboard };
      return view === 'history' ? (
        <MatchRow {...rowProps} ratingEarned={rating?.earned} />
      ) : (
        <ProgressRow {...rowProps} rating={rating} xp={xp} />
      );
    },
    [view, hasSyncFailed, openScoreboard],
  );

  return (
    <ScrollList
      {...listProps}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      header={children}
      footer={isLoadingMore && <LoadingRow />}
    />
  );
};
