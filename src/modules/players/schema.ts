import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  textSchema,
} from '../../services/api/schema';
import type { PlayerName } from './types';

export const playerNamesSchema = createListSchema(
  z
    .object({
      Subject: idSchema,
      GameName: z.string().trim(),
      TagLine: textSchema,
    })
    .transform((row): PlayerName => ({
      puuid: row.Subject,
      gameName: row.GameName,
      tag: row.TagLine,
    })),
);

export const accountLevelSchema = z
  .object({ Progress: z.object({ Level: z.number() }) })
  .transform(body => ({ level: body.Progress.Level }));
