import type { z } from 'zod';
import type { presetsSchema } from '../../store/presets.store';

export type Preset = z.infer<typeof presetsSchema>[number];
