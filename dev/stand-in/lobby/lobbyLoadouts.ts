import type { Gun } from '../loadout/types';
import { createUuid } from '../utils/random';
import { CHARM_SOCKET_ID, ITEM_TYPE_IDS, SKIN_SOCKET_ID } from '../world/ids';
import type { LobbyPlayer } from './lobby';

const WEAPON_TYPE_ID = createUuid('weaponType');

const createSockets = (gun: Gun) => {
  const itemIdsBySocket = {
    [SKIN_SOCKET_ID]: gun.SkinID,
    [ITEM_TYPE_IDS.skin]: gun.SkinLevelID,
    [ITEM_TYPE_IDS.chroma]: gun.ChromaID,
    [CHARM_SOCKET_ID]: gun.CharmID,
    [ITEM_TYPE_IDS.charm]: gun.CharmLevelID,
  };
  return Object.fromEntries(
    Object.entries(itemIdsBySocket)
      .filter(([, itemId]) => itemId)
      .map(([socketId, itemId]) => [
        socketId,
        { ID: socketId, Item: { ID: itemId, TypeID: socketId } },
      ]),
  );
};

/** In reverse roster order, which exposes a client that joins by position instead of `Subject`. */
export const createLobbyLoadouts = (players: LobbyPlayer[]) =>
  players.toReversed().flatMap(({ puuid, agentId, guns }) => {
    if (!guns) {
      return [];
    }
    const items = Object.fromEntries(
      guns.map(gun => [
        gun.ID,
        { ID: gun.ID, TypeID: WEAPON_TYPE_ID, Sockets: createSockets(gun) },
      ]),
    );
    return { CharacterID: agentId, Loadout: { Subject: puuid, Items: items } };
  });
