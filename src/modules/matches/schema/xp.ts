import { z } from 'zod';
import { idSchema } from '../../../services/api/schema';
import { sumBy } from '../../../utils/collections';

const grantSchema = z.number().catch(0);

const grantedXpSchema = z
  .object({
    GamePlayed: grantSchema,
    GameWon: grantSchema,
    RoundPlayed: grantSchema,
    RoundWon: grantSchema,
    Missions: z.record(z.string(), z.number()).nullish(),
  })
  .transform(({ Missions, ...grants }) =>
    sumBy(Object.values({ ...grants, ...Missions }), xp => xp),
  );

const contractDeltaSchema = z
  .object({ ID: idSchema, TotalXPBefore: z.number(), TotalXPAfter: z.number() })
  .transform(delta => ({
    contractId: delta.ID,
    xp: delta.TotalXPAfter - delta.TotalXPBefore,
  }));

export const xpResponseSchema = z
  .object({
    XPGrants: grantedXpSchema.nullable(),
    ContractDeltas: z.record(z.string(), contractDeltaSchema).nullable(),
  })
  .transform(body => ({
    grantedXp: body.XPGrants,
    contractGains: Object.values(body.ContractDeltas ?? {}),
  }));
