import type { z } from 'zod';
import type { storedScheduleSchema } from './records';

export type EsportsSchedule = z.infer<typeof storedScheduleSchema>;
export type EsportsMatch = EsportsSchedule['matches'][number];
export type EsportsSide = EsportsMatch['sides'][number];

export type EsportsView = 'schedule' | 'results';

export type EsportsRow =
  | { type: 'day'; key: string; dayStart: number }
  | { type: 'match'; key: string; match: EsportsMatch };
