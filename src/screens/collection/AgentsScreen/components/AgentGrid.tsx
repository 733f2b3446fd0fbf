import type { ListRenderItem } from '@shopify/flash-list';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../../components/ChipRow';
import { ScrollList } from '../../../../components/ScrollList';
import { Skeleton } from '../../../../components/Skeleton';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { StateCard } from '../../../../components/StateCard';
import { useTileColumnCount } from '../../../../components/useTileColumnCount';
import type { RosterAgent } from '../../../../modules/agents/types';
import { MIN_TARGET_SIZE, radii, spacing } from '../../../../theme';
import { AgentTile } from './AgentTile';
import { UnlockProgress } from './UnlockProgress';

interface AgentGridProps {
  agents: RosterAgent[];
  onRefresh(): Promise<unknown>;
}

const FILTERS = ['all', 'unlocked', 'locked'] as const;

const renderAgent: ListRenderItem<RosterAgent> = ({ item }) => (
  <AgentTile agent={item} />
);

export const AgentGrid = ({ agents, onRefresh }: AgentGridProps) => {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const agentsByFilter = {
    all: agents,
    unlocked: agents.filter(agent => agent.isUnlocked),
    locked: agents.filter(agent => !agent.isUnlocked),
  };
  const columnCount = useTileColumnCount();

  return (
    <ScrollList
      data={agentsByFilter[filter]}
      numColumns={columnCount}
      keyExtractor={agent => agent.id}
      renderItem={renderAgent}
      onRefresh={onRefresh}
      header={
        <>
          <UnlockProgress
            unlockedCount={agentsByFilter.unlocked.length}
            agentCount={agents.length}
          />
          <ChipRow
            label={t('collection.agents.title')}
            options={FILTERS.map(value => ({
              value,
              label: t(`collection.agents.filters.${value}`, {
                total: agentsByFilter[value].length,
              }),
            }))}
            value={filter}
            onChange={setFilter}
          />
        </>
      }
      empty={
        <StateCard
          icon={LockOpen}
          title={t('collection.agents.noneLocked.title')}
          message={t('collection.agents.noneLocked.message')}
        />
      }
    />
  );
};

export const AgentGridSkeleton = () => (
  <>
    <Skeleton height={86} />
    <Skeleton height={MIN_TARGET_SIZE} />
    <SkeletonGrid
      rowCount={4}
      columnCount={useTileColumnCount()}
      height={164}
      radius={radii.tile}
      gap={spacing.sm}
    />
  </>
);
