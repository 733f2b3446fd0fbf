import pLimit from 'p-limit';
import type { Services } from '../../services/types';
import {
  getCatalogueRecords,
  getEditionStore,
} from '../../store/catalogue.store';
import { ignoreError } from '../../utils/promises';
import {
  type CatalogueSource,
  fetchTableChunks,
  SOURCES_BY_TABLE,
} from './api';
import {
  getEditionKeyPrefix,
  getTableRecord,
  TABLE_KEY_PREFIX,
} from './records';
import type { Edition } from './types';

/** Keeps the host's queue short, so that a version check is not stuck behind every table. */
const DOWNLOAD_CONCURRENCY = 2;

export const downloadSource = async (
  services: Services,
  edition: Edition,
  source: CatalogueSource,
) => {
  const chunks = await fetchTableChunks(services, source, edition.language);
  const records = getCatalogueRecords(services);
  await Promise.all(
    chunks.map(({ name, partition, rows }) =>
      records.write(getTableRecord(edition.id, name, partition), rows),
    ),
  );
};

const deleteOtherEditions = async (services: Services, edition: Edition) => {
  const records = getCatalogueRecords(services);
  const keys = await records.listKeys(TABLE_KEY_PREFIX);
  const obsoleteKeys = keys.filter(
    key => !key.startsWith(getEditionKeyPrefix(edition.id)),
  );
  await Promise.all(obsoleteKeys.map(key => records.remove(key)));
};

/** The edition marker is written after the tables, so the old edition serves until the new one is whole. */
export const downloadEdition = async (services: Services, edition: Edition) => {
  const limitConcurrency = pLimit(DOWNLOAD_CONCURRENCY);
  try {
    await limitConcurrency.map(
      new Set(Object.values(SOURCES_BY_TABLE)),
      source => {
        const download = downloadSource(services, edition, source);
        return source.isOptional ? download.catch(ignoreError) : download;
      },
    );
  } finally {
    limitConcurrency.clearQueue();
  }
  await getEditionStore(services).update(() => edition);
  await deleteOtherEditions(services, edition);
};
