import { z } from 'zod';
import {
  createListSchema,
  idSchema,
  isoTimeSchema,
} from '../../services/api/schema';
import type { AssignedMission, ContractProgress, Contracts } from './types';

const progressSchema = z
  .object({
    ContractDefinitionID: idSchema,
    ProgressionLevelReached: z.int().nonnegative(),
    ProgressionTowardsNextLevel: z.number().nonnegative(),
  })
  .transform((row): ContractProgress => ({
    contractId: row.ContractDefinitionID,
    level: row.ProgressionLevelReached,
    xpIntoLevel: row.ProgressionTowardsNextLevel,
  }));

const missionSchema = z
  .object({
    ID: idSchema,
    Objectives: z.record(z.string(), z.number()).nullable(),
    Complete: z.boolean(),
    ExpirationTime: isoTimeSchema,
  })
  .transform((row): AssignedMission => ({
    id: row.ID,
    objectives: Object.entries(row.Objectives ?? {}).map(([id, progress]) => ({
      id: id.toLowerCase(),
      progress,
    })),
    isComplete: row.Complete,
    expiresAt: row.ExpirationTime,
  }));

export const playerContractsSchema = z
  .object({
    Contracts: createListSchema(progressSchema),
    Missions: createListSchema(missionSchema).optional().catch(undefined),
    MissionMetadata: z
      .object({ WeeklyRefillTime: isoTimeSchema })
      .catch({ WeeklyRefillTime: null }),
  })
  .transform((body): Contracts => ({
    progress: body.Contracts,
    missions: body.Missions ?? null,
    refillsAt: body.MissionMetadata.WeeklyRefillTime,
  }));
