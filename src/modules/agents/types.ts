import type { Agent } from '../catalogue/types';

export type RosterAgent = Agent & { isUnlocked: boolean };

export type Ability = Agent['abilities'][number];
