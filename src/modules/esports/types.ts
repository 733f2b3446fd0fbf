import type { z } from 'zod';
import type { storedScheduleSchema } from './records';

export type EsportsSchedule = z.infer<typeof storedScheduleSchema>;
export type EsportsMatch = EsportsSchedule['matches'][number];
export type EsportsSide = EsportsMatch['sides'][number];
