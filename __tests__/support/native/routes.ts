import { loadCatalogueTable } from '../../../src/modules/catalogue/tables';
import { refreshShop } from '../../../src/modules/shop/refresh';

const username = 'collector';

export interface TourRoute {
  name: string;
  params?: object;
  /** Text that appears only once the screen's data has loaded. */
  content: string | RegExp;
  /**
   * `cached`: fetched, with a stored copy. `live`: fetched and never stored.
   * `archived`: fetched once, then stored. `local`: read from the device or the catalogue.
   */
  source: 'cached' | 'live' | 'archived' | 'local';
  /** Replaces `content` while the account has stored nothing. */
  emptyContent?: string;
}

/** Gives the collector a small account with content on every screen. */
export const stageAccount = async standIn => {
  await standIn.configureAccount({
    username,
    hasPremierTeam: true,
    matchCount: 2,
    itemCount: 30,
  });
  await standIn.setLobbyPhase({ username, phase: 'inGame' });
};

/** Every signed-in route, tabs first. It fetches the shop and the catalogue through `scope`. */
export const listRoutes = async (standIn, scope): Promise<TourRoute[]> => {
  const { services } = scope;
  const [agent] = (await loadCatalogueTable(services, 'agents')).rows;
  const [bundle] = (await refreshShop(scope)).bundles;
  const [match] = await standIn.getMatches({ username });
  const [, ally] = (await standIn.getLobby({ username })).players;
  const { skinId, weaponId, name } = await standIn.getSkin({
    idOrName: 'Cinderfall Rifle',
  });
  const details = await loadCatalogueTable(services, 'skinDetails', weaponId);
  const { videoUrl } = details.findRow(skinId).levels.at(-1);

  return [
    { name: 'Shop', source: 'cached', content: /^\d of 4 revealed$/ },
    { name: 'Loadout', source: 'cached', content: 'Nightbloom' },
    { name: 'Matches', source: 'cached', content: /^\d+ ACS$/ },
    { name: 'Pass', source: 'cached', content: 'Level 27' },
    { name: 'More', source: 'cached', content: 'Diamond 2' },
    { name: 'PlayerCards', source: 'cached', content: 'Last Light Card' },
    { name: 'Collection', source: 'cached', content: /^\d+ skins$/ },
    { name: 'Agents', source: 'cached', content: 'Agents unlocked' },
    { name: 'Rank', source: 'cached', content: '60 to Diamond 3' },
    { name: 'Leaderboard', source: 'cached', content: /^\d+ wins$/ },
    { name: 'Premier', source: 'cached', content: 'Late Buses' },
    { name: 'Esports', source: 'cached', content: 'Playoffs' },
    { name: 'LiveLobby', source: 'live', content: ally.gameName },
    {
      name: 'PlayerSummary',
      params: { puuid: ally.puuid },
      source: 'live',
      content: ally.gameName,
    },
    {
      name: 'Scoreboard',
      params: { matchId: match.id },
      source: 'archived',
      content: 'Marrowlight',
    },
    {
      name: 'Bundle',
      params: { bundleId: bundle.id },
      source: 'local',
      content: /^\d+ items$/,
      emptyContent: 'This bundle has ended',
    },
    {
      name: 'History',
      source: 'local',
      content: /^\d to reveal$/,
      emptyContent: 'No shops yet',
    },
    {
      name: 'MatchStats',
      source: 'local',
      content: '2 saved matches',
      emptyContent: 'No matches yet',
    },
    { name: 'SkinDetail', params: { skinId }, source: 'local', content: name },
    {
      name: 'Clip',
      params: { videoUrl, title: name },
      source: 'local',
      content: name,
    },
    { name: 'Wishlist', source: 'local', content: 'Your wishlist is empty' },
    { name: 'AllSkins', source: 'local', content: /^[\d,]+ skins$/ },
    {
      name: 'AgentDetail',
      params: { agentId: agent.id },
      source: 'local',
      content: agent.description,
    },
    { name: 'Settings', source: 'local', content: '1 of 5' },
  ];
};
