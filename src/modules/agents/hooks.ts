import { useMemo } from 'react';
import { combineResources } from '../../hooks/resources';
import type { Resource } from '../../hooks/types';
import { useCatalogueTable } from '../catalogue/hooks';
import type { Agent } from '../catalogue/types';
import { useInventory } from '../inventory/hooks';
import { createRoster, isAgentUnlocked } from './roster';
import type { RosterAgent } from './types';

/** Every playable agent, in name order. */
export const useAgents = (): Resource<RosterAgent[]> => {
  const agents = useCatalogueTable('agents');
  const inventory = useInventory();
  const data = useMemo(
    () =>
      agents.data &&
      inventory.data &&
      createRoster(agents.data.rows, inventory.data),
    [agents.data, inventory.data],
  );
  return { ...combineResources({ agents, inventory }), data };
};

/** Undefined until the inventory has loaded. */
export const useIsAgentUnlocked = (agent: Agent) => {
  const inventory = useInventory().data;
  return inventory && isAgentUnlocked(agent, inventory);
};
