import { unequipItem } from '../loadout/unequipItem';
import { listEquippedIds } from '../loadout/validateLoadout';
import type { AccountConfig } from '../state/accountConfig';
import { getLogin, type StandInState } from '../state/StandInState';
import { isSkin, listEntitledItems } from '../store/inventory';
import { requireValue } from '../utils/collections';
import { translateText } from '../world/text';
import { describeSkin } from './shopCommands';

export const createAccountCommands = (state: StandInState) => ({
  getAccount: ({ username }: { username: string }) => {
    const account = state.getAccountByUsername(username);
    const { entitlements, loadout } = account.getInventory();
    const items = listEntitledItems(entitlements);
    return {
      ...getLogin(username),
      ...account.config,
      loadout,
      ownedSkins: items.filter(isSkin).map(skin => describeSkin(skin)),
      ownedItems: items.map(item => ({
        kind: item.kind,
        id: item.id,
        grantId: item.grantId,
        name: translateText(item.name),
        instanceIds: entitlements
          .filter(row => row.item === item)
          .flatMap(row => row.instanceId ?? []),
      })),
    };
  },

  /** Regenerates the data that depends on the changed options. */
  configureAccount: ({
    username,
    ...changes
  }: { username: string } & Partial<AccountConfig>) => {
    state.getAccountByUsername(username).updateConfig(changes);
  },

  /** The same for a player without a login, such as one from `getLobby`. */
  configurePlayer: ({
    puuid,
    ...changes
  }: { puuid: string } & Partial<AccountConfig>) => {
    state.getAccount(puuid).updateConfig(changes);
  },

  getLoadoutWrites: () => state.loadoutWrites,

  /** Simulates a change made in the game. */
  bumpLoadoutVersion: ({ username }: { username: string }) => {
    const inventory = state.getAccountByUsername(username).getInventory();
    inventory.loadout = {
      ...inventory.loadout,
      Version: inventory.loadout.Version + 1,
    };
  },

  /** After each write, the next `readCount` reads return the previous loadout. */
  setLoadoutReadLag: ({
    username,
    readCount,
  }: {
    username: string;
    readCount: number;
  }) => {
    const account = state.getAccountByUsername(username);
    account.loadoutLagReadCount = readCount;
    account.staleLoadoutReads = [];
  },

  /** An item's `id` or `grantId` revokes all of it; a later level's or a chroma's id revokes only that. */
  revokeItem: ({
    username,
    itemId,
    staysEquipped = false,
  }: {
    username: string;
    itemId: string;
    staysEquipped?: boolean;
  }) => {
    const inventory = state.getAccountByUsername(username).getInventory();
    const revoked = inventory.entitlements.filter(row =>
      [row.itemId, row.item.id, row.item.grantId].includes(itemId),
    );
    const { item } = requireValue(
      revoked[0],
      `itemId "${itemId}" for ${username}`,
    );
    inventory.entitlements = inventory.entitlements.filter(
      row => !revoked.includes(row),
    );
    if (!staysEquipped && listEquippedIds(inventory.loadout).includes(itemId)) {
      inventory.loadout = unequipItem(inventory.loadout, item);
    }
  },
});
