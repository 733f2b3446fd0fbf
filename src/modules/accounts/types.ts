import type { z } from 'zod';
import type { accountSchema } from '../../store/accounts.store';

export type Account = z.infer<typeof accountSchema>;

export type AccountProfile = Pick<
  Account,
  'id' | 'gameName' | 'tag' | 'region'
>;

/** One visit to the sign-in page. The redirect must return `state` and `nonce`. */
export interface SignInAttempt {
  url: string;
  state: string;
  nonce: string;
}
