import { z } from 'zod';
import { LANGUAGES } from '../config/languages';
import type { Edition } from '../modules/catalogue/types';
import type { Services } from '../services/types';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { createRecordStore } from './createRecordStore';

const editionSchema = z.object({ id: z.string(), language: z.enum(LANGUAGES) });

export const getCatalogueRecords = memoizeByOwner((services: Services) =>
  services.openRecords('catalogue'),
);

/** The edition whose tables are completely stored; null before the first download. */
export const getEditionStore = memoizeByOwner((services: Services) =>
  createRecordStore<Edition | null>(
    getCatalogueRecords(services),
    { key: 'edition', version: 1, schema: editionSchema, isCache: true },
    null,
  ),
);
