import type { z } from 'zod';
import type { Language } from '../../config/languages';
import type { itemSchema, rowSchemas } from './records';

export type TableName = keyof typeof rowSchemas;

export type RowsByTable = {
  [Name in TableName]: z.infer<(typeof rowSchemas)[Name]>;
};

export type CatalogueItem = z.infer<typeof itemSchema>;
export type Weapon = RowsByTable['weapons'];
export type Skin = RowsByTable['skins'];
export type SkinDetail = RowsByTable['skinDetails'];
export type Charm = RowsByTable['charms'];
export type PlayerCard = RowsByTable['cards'];
export type Agent = RowsByTable['agents'];
export type PassDefinition = RowsByTable['passes'];
export type PassReward =
  PassDefinition['chapters'][number]['freeRewards'][number];

export interface CatalogueTable<Row> {
  rows: readonly Row[];
  /** Accepts the row's id or one of its level ids. An unknown id schedules a catalogue update. */
  findRow(id: string | null | undefined): Row | undefined;
}

/** One version of the catalogue in one language. */
export interface Edition {
  id: string;
  language: Language;
}

/** The rows that one response contributes to a table, or to one partition of it. */
export type TableChunk = {
  [Name in TableName]: {
    name: Name;
    partition?: string;
    rows: RowsByTable[Name][];
  };
}[TableName];
