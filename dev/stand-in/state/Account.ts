import { createLoadout } from '../loadout/createLoadout';
import type { Loadout } from '../loadout/types';
import {
  createEntitlements,
  createOwnedItems,
  type Entitlement,
} from '../store/inventory';
import type { Skin } from '../world/skins';
import type { AccountConfig } from './accountConfig';

type Inventory = { entitlements: Entitlement[]; loadout: Loadout };

const INVENTORY_KEYS: (keyof AccountConfig)[] = [
  'seed',
  'itemCount',
  'isIncognito',
  'hidesAccountLevel',
  'hasUnknownWeapon',
  'hasRefundedSkinEquipped',
];

/** One player's mutable data. Each part is generated from `config` on first use. */
export class Account {
  /** Skins that `rotateShop` put in the daily shop, by day index. */
  readonly forcedOffers = new Map<number, Skin>();
  cookieRefusalCount = 0;
  /** How many reads after each write still return the previous loadout. */
  loadoutLagReadCount = 0;
  staleLoadoutReads: Loadout[] = [];
  private inventory?: Inventory;

  constructor(
    readonly puuid: string,
    public config: AccountConfig,
  ) {}

  updateConfig(changes: Partial<AccountConfig>) {
    const unknownKey = Object.keys(changes).find(key => !(key in this.config));
    if (unknownKey) {
      throw new Error(`Unknown account option "${unknownKey}"`);
    }
    this.config = { ...this.config, ...changes };
    if (INVENTORY_KEYS.some(key => key in changes)) {
      this.inventory = undefined;
    }
  }

  getInventory() {
    return (this.inventory ??= this.createInventory());
  }

  private createInventory(): Inventory {
    const entitlements = createEntitlements(
      this.puuid,
      createOwnedItems(this.puuid, this.config),
    );
    const loadout = createLoadout(this.puuid, this.config, entitlements);
    const refundedSkinId = this.config.hasRefundedSkinEquipped
      ? loadout.Guns[0]?.SkinID
      : undefined;
    return {
      loadout,
      entitlements: entitlements.filter(
        ({ item }) => item.id !== refundedSkinId,
      ),
    };
  }
}
