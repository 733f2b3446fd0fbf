import type { Region } from '../client/logins';

export const PLAYER_DATA_HOST = 'pd.:shard.a.pvp.net';
export const SHARED_HOST = 'shared.:shard.a.pvp.net';
export const LIVE_GAME_HOST = /^glz-\w+-1\.\w+\.a\.pvp\.net$/;

export const REGIONS: Region[] = ['na', 'latam', 'br', 'eu', 'ap', 'kr'];

export const listRegionHosts = (region: Region) => {
  const shard = region === 'latam' || region === 'br' ? 'na' : region;
  return ['pd', 'shared', `glz-${region}-1`].map(
    service => `${service}.${shard}.a.pvp.net`,
  );
};

/** A request to any other host fails as an unresolvable name would. */
export const API_HOSTS = new Set([
  'auth.riotgames.com',
  'entitlements.auth.riotgames.com',
  'riot-geo.pas.si.riotgames.com',
  'valorant-api.com',
  ...REGIONS.flatMap(listRegionHosts),
]);
