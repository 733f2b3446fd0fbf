import type { Rarity } from '../../config/rarities';
import type { Services } from '../../services/types';
import { getEditionStore } from '../../store/catalogue.store';
import { ignoreError } from '../../utils/promises';
import { SOURCES_BY_TABLE } from '../catalogue/api';
import { loadCatalogueTable } from '../catalogue/tables';
import type {
  CatalogueItem,
  CatalogueTable,
  TableName,
} from '../catalogue/types';
import { getCatalogueKey, listEntries, replaceDescriptions } from './entries';
import type { Shop } from './types';

type ItemTable = CatalogueTable<CatalogueItem & { rarity?: Rarity | null }>;

interface LoadedTables {
  editionId: string;
  tables: Partial<Record<TableName, ItemTable>>;
}

/** The tables of the entries that the edition has not described yet. */
const listPendingTables = (shop: Shop, editionId: string) => [
  ...new Set(
    listEntries(shop)
      .filter(entry => shop.editionId !== editionId || entry.name === null)
      .flatMap(entry => getCatalogueKey(entry).tableName ?? []),
  ),
];

/**
 * Never rejects, and resolves to null instead of waiting for the first download.
 * Loading an optional table may download it.
 */
export const loadPendingTables = async (
  services: Services,
  shop: Shop,
  { includeOptional }: { includeOptional: boolean },
): Promise<LoadedTables | null> => {
  const edition = await getEditionStore(services).load().catch(ignoreError);
  if (!edition) {
    return null;
  }
  const tables: LoadedTables['tables'] = {};
  await Promise.all(
    listPendingTables(shop, edition.id)
      .filter(name => includeOptional || !SOURCES_BY_TABLE[name].isOptional)
      .map(async name => {
        tables[name] = await loadCatalogueTable(services, name).catch(
          ignoreError,
        );
      }),
  );
  return { editionId: edition.id, tables };
};

/** `editionId` advances only when no pending table is missing, so the rest is described later. */
export const applyTables = (shop: Shop, loaded: LoadedTables | null): Shop => {
  if (!loaded) {
    return shop;
  }
  const { editionId, tables } = loaded;
  const described = replaceDescriptions(shop, entry => {
    const { tableName, id } = getCatalogueKey(entry);
    const row = tableName ? tables[tableName]?.findRow(id) : undefined;
    return row && { rarity: null, ...row, catalogueId: row.id };
  });
  const isComplete = listPendingTables(shop, editionId).every(
    name => tables[name],
  );
  return isComplete ? { ...described, editionId } : described;
};
