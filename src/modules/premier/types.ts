import type { z } from 'zod';
import type { storedTeamSchema } from './records';

export type PremierTeam = z.infer<typeof storedTeamSchema>;
export type PremierMember = PremierTeam['members'][number];
export type PremierSeason = NonNullable<PremierTeam['season']>;
export type PremierMatch = PremierSeason['matches'][number];
export type PremierTournament = PremierSeason['tournaments'][number];
