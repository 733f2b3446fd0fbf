import { z } from 'zod';
import { REGIONS } from '../../config/regions';
import { textSchema } from '../../services/api/schema';

/** An account that has never started the game has no name yet. */
export const userInfoSchema = z
  .object({
    sub: z.string(),
    acct: z.object({ game_name: textSchema, tag_line: textSchema }).nullish(),
  })
  .transform(({ acct }) => ({
    gameName: acct?.game_name ?? '',
    tag: acct?.tag_line ?? '',
  }));

export const regionSchema = z
  .object({
    affinities: z.object({
      live: z.string().toLowerCase().pipe(z.enum(REGIONS)),
    }),
  })
  .transform(body => body.affinities.live);
