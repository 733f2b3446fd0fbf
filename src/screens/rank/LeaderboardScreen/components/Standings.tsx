import type { ListRenderItem } from '@shopify/flash-list';
import GlobeLock from 'lucide-react-native/icons/globe-lock';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../../components/ResourceView';
import { ScrollContent } from '../../../../components/ScrollContent';
import { ScrollList } from '../../../../components/ScrollList';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { StateCard } from '../../../../components/StateCard';
import type { Region } from '../../../../config/regions';
import { useLeaderboard } from '../../../../modules/leaderboard/hooks';
import { parsePlayerSearch } from '../../../../modules/leaderboard/search';
import type { LeaderboardEntry } from '../../../../modules/leaderboard/types';
import { useScope } from '../../../../services/account/context';
import { radii, spacing } from '../../../../theme';
import { EntryRow } from './EntryRow';
import { NextPageFooter } from './NextPageFooter';

interface StandingsProps {
  region: Region;
  searchText: string;
  onRegionChange(region: Region): void;
}

const renderEntry: ListRenderItem<LeaderboardEntry> = ({ item }) => (
  <EntryRow entry={item} />
);

export const Standings = ({
  region,
  searchText,
  onRegionChange,
}: StandingsProps) => {
  const { t } = useTranslation();
  const ownRegion = useScope().region;
  const search = parsePlayerSearch(searchText);
  const { entries, nextPage } = useLeaderboard(region, search);
  const emptyReason = search.name || search.tag ? 'noResults' : 'empty';
  // A tag can filter out whole pages, which would page through the leaderboard without a scroll.
  const loadsOnScroll = nextPage.exists && !nextPage.error && !search.tag;

  if (
    region !== ownRegion &&
    !entries.data &&
    entries.failure?.kind === 'rejected'
  ) {
    return (
      <ScrollContent onRefresh={entries.reload}>
        <StateCard
          variant="error"
          icon={GlobeLock}
          title={t('rank.leaderboard.refused.title')}
          message={t('rank.leaderboard.refused.message')}
          action={{
            label: t('rank.leaderboard.refused.action'),
            onPress: () => onRegionChange(ownRegion),
          }}
        />
      </ScrollContent>
    );
  }
  return (
    <ResourceView
      resource={entries}
      skeleton={
        <SkeletonGrid
          rowCount={9}
          height={58}
          radius={radii.tile}
          gap={spacing.sm}
        />
      }
    >
      {data => (
        <ScrollList
          data={data}
          renderItem={renderEntry}
          keyboardDismissMode="on-drag"
          onRefresh={entries.reload}
          onEndReached={loadsOnScroll ? nextPage.load : undefined}
          onEndReachedThreshold={2}
          empty={
            !nextPage.exists && (
              <StateCard
                icon={emptyReason === 'empty' ? ListOrdered : SearchX}
                title={t(`rank.leaderboard.${emptyReason}.title`)}
                message={t(`rank.leaderboard.${emptyReason}.message`)}
              />
            )
          }
          footer={nextPage.exists && <NextPageFooter nextPage={nextPage} />}
        />
      )}
    </ResourceView>
  );
};
