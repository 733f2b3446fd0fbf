import { queryOptions, skipToken } from '@tanstack/react-query';
import { STALE_TIMES } from '../../config/staleTimes';
import type { Services } from '../../services/types';
import {
  getCatalogueRecords,
  getEditionStore,
} from '../../store/catalogue.store';
import { SOURCES_BY_TABLE } from './api';
import { downloadSource } from './download';
import { getTableRecord } from './records';
import type { CatalogueTable, Edition, RowsByTable, TableName } from './types';
import { scheduleCatalogueRecheck, updateCatalogue } from './update';

export const createCatalogueTable = <
  Row extends { id: string; levelIds?: string[] },
>(
  rows: readonly Row[],
  onUnknownId?: () => void,
): CatalogueTable<Row> => {
  const rowsById = new Map<string, Row>();
  for (const row of rows) {
    rowsById.set(row.id, row);
    row.levelIds?.forEach(levelId => rowsById.set(levelId, row));
  }

  return {
    rows,
    findRow: id => {
      const row = id ? rowsById.get(id) : undefined;
      if (id && !row) {
        onUnknownId?.();
      }
      return row;
    },
  };
};

const readRows = async <Name extends TableName>(
  services: Services,
  edition: Edition,
  name: Name,
  weaponId?: string,
): Promise<RowsByTable[Name][]> => {
  const records = getCatalogueRecords(services);
  const record = getTableRecord(edition.id, name, weaponId);
  const storedRows = await records.read(record);
  if (storedRows) {
    return storedRows;
  }
  if (
    weaponId &&
    !(await readRows(services, edition, 'weapons')).some(
      weapon => weapon.id === weaponId,
    )
  ) {
    return [];
  }
  // The record was corrupt, or its optional source failed during the update.
  await downloadSource(services, edition, SOURCES_BY_TABLE[name]);
  return (await records.read(record)) ?? [];
};

/** `weaponId` selects a partition of `skinDetails`. */
export const getTableQueryOptions = <Name extends TableName>(
  services: Services,
  edition: Edition | null | undefined,
  name: Name,
  weaponId?: string,
) =>
  queryOptions({
    queryKey: [
      'catalogueTable',
      { name, weaponId, editionId: edition?.id },
    ] as const,
    queryFn: edition
      ? async () =>
          createCatalogueTable(
            await readRows(services, edition, name, weaponId),
            () => scheduleCatalogueRecheck(services),
          )
      : skipToken,
    staleTime: STALE_TIMES.never,
    structuralSharing: false,
  });

/** Waits for the first download when no edition is stored yet. */
export const loadCatalogueTable = async <Name extends TableName>(
  services: Services,
  name: Name,
  weaponId?: string,
) => {
  const edition =
    (await getEditionStore(services).load()) ??
    (await updateCatalogue(services));
  return services.queryClient.fetchQuery(
    getTableQueryOptions(services, edition, name, weaponId),
  );
};
