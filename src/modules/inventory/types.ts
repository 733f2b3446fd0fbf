export interface CharmInstance {
  levelId: string;
  instanceId: string;
}

/** What the publisher lists as owned. Starter agents, standard skins and first variants are never listed. */
export interface Inventory {
  skinLevelIds: string[];
  variantIds: string[];
  charms: CharmInstance[];
  cardIds: string[];
  titleIds: string[];
  sprayIds: string[];
  flexItemIds: string[];
  agentIds: string[];
  /** Passes whose paid track was bought. */
  passIds: string[];
}
