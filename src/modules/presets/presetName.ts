import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MAX_NAME_LENGTH = 30;

const normalizeName = (name: string) =>
  name
    .normalize('NFC')
    .replace(/\u200b/g, '')
    .replace(/\s+/g, ' ')
    .trim();

/** `takenNames` are the names of the other presets. Length is counted in code points. */
export const createPresetNameSchema = (
  t: TFunction,
  takenNames: readonly string[],
) =>
  z
    .string()
    .overwrite(normalizeName)
    .refine(
      name => name !== '' && [...name].length <= MAX_NAME_LENGTH,
      t('loadout.presets.invalidName', { max: MAX_NAME_LENGTH }),
    )
    .refine(
      name =>
        takenNames.every(other => other.toLowerCase() !== name.toLowerCase()),
      t('loadout.presets.duplicateName'),
    );
