import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MAX_NAME_LENGTH = 30;

export const normalizeName = (name: string) =>
  name
    .normalize('NFC')
    .replace(/\u200b/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Length is counted in code points. */
export const hasValidNameLength = (name: string) =>
  name !== '' && [...name].length <= MAX_NAME_LENGTH;

export const isSameName = (first: string, second: string) =>
  first.toLowerCase() === second.toLowerCase();

/** `takenNames` are the names of the other presets. */
export const createPresetNameSchema = (
  t: TFunction,
  takenNames: readonly string[],
) =>
  z
    .string()
    .overwrite(normalizeName)
    .refine(
      hasValidNameLength,
      t('loadout.presets.invalidName', { max: MAX_NAME_LENGTH }),
    )
    .refine(
      name => !takenNames.some(other => isSameName(other, name)),
      t('loadout.presets.duplicateName'),
    );
