import { sortByName } from '../../utils/search';
import type { Agent } from '../catalogue/types';
import type { Inventory } from '../inventory/types';
import type { RosterAgent } from './types';

/** Entitlements never list the starter agents. */
export const isAgentUnlocked = (agent: Agent, { agentIds }: Inventory) =>
  agent.isStarter || agentIds.includes(agent.id);

export const createRoster = (
  agents: readonly Agent[],
  inventory: Inventory,
): RosterAgent[] =>
  sortByName(agents).map(agent => ({
    ...agent,
    isUnlocked: isAgentUnlocked(agent, inventory),
  }));
