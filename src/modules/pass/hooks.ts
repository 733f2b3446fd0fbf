import { useEffect, useMemo } from 'react';
import { combineResources } from '../../hooks/resources';
import type { Resource } from '../../hooks/types';
import { useClock } from '../../hooks/useClock';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useStoredQuery } from '../../hooks/useStoredQuery';
import { useServices } from '../../services/context';
import { useCatalogueTable, useCatalogueUpdate } from '../catalogue/hooks';
import { TABLES_BY_ITEM_KIND } from '../catalogue/items';
import type { PassReward } from '../catalogue/types';
import { scheduleCatalogueRecheck } from '../catalogue/update';
import { inventoryQuery } from '../inventory/api';
import { useInventory } from '../inventory/hooks';
import { getOwnedIds } from '../inventory/ownership';
import { actsQuery } from '../seasons/api';
import { useCurrentAct } from '../seasons/useCurrentAct';
import { contractsQuery } from './api';
import { countDaysLeft } from './pace';
import { getPassState } from './passState';
import type { BattlePass, Contracts, PassState, RewardItem } from './types';

const PASS_QUERY_KEYS = [contractsQuery.key, actsQuery.key, inventoryQuery.key];

export const useContracts = () => useStoredQuery(contractsQuery);

export const usePassState = (
  contracts: Resource<Contracts>,
): Resource<PassState> => {
  const services = useServices();
  const act = useCurrentAct();
  const passes = useCatalogueTable('passes');
  const inventory = useInventory();
  const catalogueUpdate = useCatalogueUpdate({ enabled: false });
  useRefetchOnFocus(PASS_QUERY_KEYS);

  const state = useMemo(
    () =>
      act.data !== undefined && contracts.data && passes.data
        ? getPassState({
            act: act.data,
            definitions: passes.data.rows,
            contracts: contracts.data,
            ownedIds: inventory.data && getOwnedIds(inventory.data),
          })
        : undefined,
    [act.data, contracts.data, passes.data, inventory.data],
  );

  const isCatalogueOutdated = state?.status === 'notInCatalogue';
  useEffect(() => {
    if (isCatalogueOutdated) {
      scheduleCatalogueRecheck(services);
    }
  }, [isCatalogueOutdated, services]);

  const sources = combineResources({ contracts, act, passes });
  return {
    ...sources,
    data: state,
    reload: () =>
      Promise.all([
        sources.reload(),
        inventory.reload(),
        isCatalogueOutdated && catalogueUpdate.refetch(),
      ]),
  };
};

export const useDaysLeft = ({ endsAt }: BattlePass) =>
  useClock(now => countDaysLeft(endsAt, now));

/** Undefined while the reward's table loads; null when the catalogue cannot describe the reward. */
export const useRewardItem = ({
  kind,
  itemId,
}: PassReward): RewardItem | null | undefined => {
  const isKnownKind = kind !== 'unknown';
  const { data: table, failure } = useCatalogueTable(
    TABLES_BY_ITEM_KIND[isKnownKind ? kind : 'currency'],
  );

  if (isKnownKind && table) {
    return table.findRow(itemId) ?? null;
  }
  return isKnownKind && !failure ? undefined : null;
};
