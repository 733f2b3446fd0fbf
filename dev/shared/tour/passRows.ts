import { locateInSheet, locateRole, pressButton } from './steps';
import type { TourRow } from './types';

export const PASS_ROWS: TourRow[] = [
  {
    name: 'Pass',
    steps: [],
    getContent: locateRole('heading', 'common.level'),
  },
  {
    name: 'RewardSheet',
    steps: [pressButton('pass.statuses.next')],
    getContent: locateInSheet('heading'),
  },
  {
    name: 'FullTrack',
    steps: [pressButton('pass.fullTrack')],
    getContent: locateRole('heading', 'pass.chapter'),
  },
];
