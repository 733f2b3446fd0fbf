import type { z } from 'zod';
import { GAME_LOCALES, type Language } from '../../config/languages';
import { endpoints } from '../../services/api/endpoints';
import { parseResponse } from '../../services/api/schema';
import type { Services } from '../../services/types';
import {
  cardsSchema,
  charmsSchema,
  itemsSchema,
  spraysSchema,
  titlesSchema,
} from './schema/cosmetics';
import {
  actsSchema,
  agentsSchema,
  mapsSchema,
  queuesSchema,
  ranksSchema,
} from './schema/gameplay';
import {
  contractsSchema,
  missionsSchema,
  objectivesSchema,
} from './schema/progression';
import { weaponsSchema } from './schema/weapons';
import type { RowsByTable, TableChunk, TableName } from './types';

/** A catalogue endpoint and the tables that are cut from its response. */
export interface CatalogueSource {
  path: string;
  params?: Record<string, boolean>;
  schema: z.ZodType<TableChunk[]>;
  /** The response shape is unproven, so its failure must not block the other tables. */
  isOptional?: boolean;
}

const toTable = <Name extends TableName>(
  name: Name,
  rowsSchema: z.ZodType<RowsByTable[Name][]>,
) => rowsSchema.transform(rows => [{ name, rows }]);

const weaponsSource = { path: 'weapons', schema: weaponsSchema };
const contractsSource = { path: 'contracts', schema: contractsSchema };

export const SOURCES_BY_TABLE: Record<TableName, CatalogueSource> = {
  weapons: weaponsSource,
  skins: weaponsSource,
  skinDetails: weaponsSource,
  charms: { path: 'buddies', schema: toTable('charms', charmsSchema) },
  cards: { path: 'playercards', schema: toTable('cards', cardsSchema) },
  sprays: { path: 'sprays', schema: toTable('sprays', spraysSchema) },
  titles: { path: 'playertitles', schema: toTable('titles', titlesSchema) },
  bundles: { path: 'bundles', schema: toTable('bundles', itemsSchema) },
  currencies: {
    path: 'currencies',
    schema: toTable('currencies', itemsSchema),
  },
  agents: {
    path: 'agents',
    params: { isPlayableCharacter: true },
    schema: toTable('agents', agentsSchema),
  },
  maps: { path: 'maps', schema: toTable('maps', mapsSchema) },
  ranks: { path: 'competitivetiers', schema: toTable('ranks', ranksSchema) },
  acts: { path: 'seasons', schema: toTable('acts', actsSchema) },
  passes: contractsSource,
  rewardSkinLevels: contractsSource,
  flexItems: {
    path: 'flex',
    schema: toTable('flexItems', itemsSchema),
    isOptional: true,
  },
  queues: {
    path: 'gamemodes/queues',
    schema: toTable('queues', queuesSchema),
    isOptional: true,
  },
  missions: {
    path: 'missions',
    schema: toTable('missions', missionsSchema),
    isOptional: true,
  },
  objectives: {
    path: 'objectives',
    schema: toTable('objectives', objectivesSchema),
    isOptional: true,
  },
};

export const fetchTableChunks = async (
  { client }: Services,
  source: CatalogueSource,
  language: Language,
) => {
  const { body } = await client.request(
    endpoints.catalogue.table(source.path, {
      ...source.params,
      language: GAME_LOCALES[language],
    }),
  );
  return parseResponse(source.schema, body);
};
