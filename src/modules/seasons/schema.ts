import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  isoTimeSchema,
} from '../../services/api/schema';
import type { Act } from './types';

const seasonSchema = z.object({
  ID: idSchema,
  Type: z.string().toLowerCase(),
  StartTime: isoTimeSchema,
  EndTime: isoTimeSchema,
  IsActive: z.boolean(),
});

export const seasonsSchema = z
  .object({ Seasons: createListSchema(seasonSchema) })
  .transform((body): Act[] =>
    body.Seasons.filter(season => season.Type === 'act').map(act => ({
      id: act.ID,
      startsAt: act.StartTime,
      endsAt: act.EndTime,
      isActive: act.IsActive,
    })),
  );
