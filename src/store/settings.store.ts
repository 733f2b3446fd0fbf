import { z } from 'zod';
import { LANGUAGES } from '../config/languages';
import type { Services } from '../services/types';
import { ACCENT_NAMES, THEME_NAMES } from '../theme/names';
import { memoizeByOwner } from '../utils/memoizeByOwner';
import { createRecordStore } from './createRecordStore';

/** A null theme or language follows the device. */
const settingsSchema = z.object({
  theme: z.enum(THEME_NAMES).nullable(),
  accent: z.enum(ACCENT_NAMES),
  language: z.enum(LANGUAGES).nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: null,
  accent: 'violet',
  language: null,
};

export const getSettingsStore = memoizeByOwner((services: Services) =>
  createRecordStore(
    services.deviceRecords,
    { key: 'settings', version: 1, schema: settingsSchema },
    DEFAULT_SETTINGS,
  ),
);
