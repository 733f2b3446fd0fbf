import type { z } from 'zod';
import type { storedContractsSchema } from './records';

export type Contracts = z.infer<typeof storedContractsSchema>;
export type ContractProgress = Contracts['progress'][number];
export type AssignedMission = NonNullable<Contracts['missions']>[number];
