import { locateRole, locateText, pressButton, pressElement } from './steps';
import type { Locate, TourRow } from './types';

const getMatchRow = locateRole('button', 'matches.kdaDescription');

const getOwnLobbyRow: Locate = (page, t) =>
  locateRole('group', 'lobby.sides.allies')(page, t)
    .getByRole('button')
    .first();

export const MATCHES_ROWS: TourRow[] = [
  { name: 'Matches', steps: [], getContent: getMatchRow },
  {
    name: 'Scoreboard',
    steps: [pressElement(getMatchRow)],
    getContent: locateRole('listitem', 'matches.kdaDescription'),
  },
  {
    name: 'ShareSheet',
    steps: [pressElement(getMatchRow), pressButton('matches.share.open')],
    getContent: page => page.getByRole('figure'),
  },
  {
    name: 'MatchStats',
    steps: [pressButton('matches.breakdown.open')],
    getContent: locateRole('group', 'matches.stats.record'),
  },
  {
    name: 'LiveLobby',
    steps: [pressButton('lobby.bannerHint')],
    getContent: getOwnLobbyRow,
  },
  {
    name: 'PlayerSummary',
    steps: [pressButton('lobby.bannerHint'), pressElement(getOwnLobbyRow)],
    getContent: locateRole('group', 'matches.kdaDescription'),
  },
  {
    name: 'Progress',
    steps: [pressElement(locateRole('radio', 'matches.views.progress'))],
    getContent: locateText('common.xp'),
  },
];
