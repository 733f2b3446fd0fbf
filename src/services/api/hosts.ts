import type { Region } from '../../config/regions';

export const AUTH_HOST = 'auth.riotgames.com';
export const ENTITLEMENTS_HOST = 'entitlements.auth.riotgames.com';
export const GEO_HOST = 'riot-geo.pas.si.riotgames.com';
export const CATALOGUE_HOST = 'valorant-api.com';

const MEDIA_URL_PREFIXES = [
  'https://media.valorant-api.com/',
  'https://valorant.dyn.riotcdn.net/',
  'https://static.lolesports.com/',
];

const SHARDS: Record<Region, string> = {
  na: 'na',
  latam: 'na',
  br: 'na',
  eu: 'eu',
  ap: 'ap',
  kr: 'kr',
};

export const getGameHosts = (region: Region) => ({
  playerData: `pd.${SHARDS[region]}.a.pvp.net`,
  liveGame: `glz-${region}-1.${SHARDS[region]}.a.pvp.net`,
  shared: `shared.${SHARDS[region]}.a.pvp.net`,
});

/** Returns the HTTPS form of `url`, or null unless it is on a publisher or catalogue media host. */
export const toAllowedMediaUrl = (url: string): string | null => {
  const httpsUrl = url.replace(/^http:/, 'https:');
  return MEDIA_URL_PREFIXES.some(prefix => httpsUrl.startsWith(prefix))
    ? httpsUrl
    : null;
};
