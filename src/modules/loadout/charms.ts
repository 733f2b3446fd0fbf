import { MELEE_WEAPON_ID } from '../../config/itemTypes';
import type { CharmInstance } from '../inventory/types';
import { findGun } from './changes';
import type {
  EquippedCharm,
  Gun,
  GunChange,
  Loadout,
  LoadoutChange,
  SkippedItem,
} from './types';

export const canHoldCharm = (weaponId: string) => weaponId !== MELEE_WEAPON_ID;

/** The owned instances that are on no gun. */
export const listFreeInstances = (
  { guns, reservedInstanceIds }: Loadout,
  ownedInstances: readonly CharmInstance[],
) => {
  const usedIds = new Set([
    ...reservedInstanceIds,
    ...guns.map(gun => gun.charm?.instanceId),
  ]);
  return ownedInstances.filter(({ instanceId }) => !usedIds.has(instanceId));
};

/** Returns a function that allocates each instance once, preferring the one that `charm` names. */
const createAllocator = (freeInstances: readonly CharmInstance[]) => {
  const pool = new Set(freeInstances);

  return (charm: EquippedCharm): EquippedCharm | null => {
    const candidates = [...pool].filter(
      ({ levelId }) => levelId === charm.levelId,
    );
    const instance =
      candidates.find(({ instanceId }) => instanceId === charm.instanceId) ??
      candidates[0];
    if (!instance) {
      return null;
    }
    pool.delete(instance);
    return { ...charm, instanceId: instance.instanceId };
  };
};

/** Maps each gun whose charm `change` replaces or removes to the requested charm. */
const getRequestedCharms = (loadout: Loadout, change: LoadoutChange) => {
  const charmsByGun = new Map<Gun, EquippedCharm | null>();
  for (const gun of loadout.guns) {
    const charm = findGun(change.guns, gun.weaponId)?.charm;
    if (
      charm !== undefined &&
      charm?.levelId !== gun.charm?.levelId &&
      canHoldCharm(gun.weaponId)
    ) {
      charmsByGun.set(gun, charm);
    }
  }
  return charmsByGun;
};

/** Gives each requested charm an owned instance, so that no instance is on two guns. */
export const assignCharms = (
  loadout: Loadout,
  change: LoadoutChange,
  ownedInstances: readonly CharmInstance[],
) => {
  const requestedCharms = getRequestedCharms(loadout, change);
  const unchangedGuns = loadout.guns.filter(gun => !requestedCharms.has(gun));
  const allocateCharm = createAllocator(
    listFreeInstances({ ...loadout, guns: unchangedGuns }, ownedInstances),
  );
  const isOwned = (charm: EquippedCharm) =>
    ownedInstances.some(({ levelId }) => levelId === charm.levelId);

  const guns: GunChange[] = [];
  const skippedGuns: Gun[] = [];
  const skippedItems: SkippedItem[] = [];
  for (const [gun, requestedCharm] of requestedCharms) {
    const charm = requestedCharm && allocateCharm(requestedCharm);
    if (requestedCharm && !charm) {
      skippedGuns.push(gun);
      skippedItems.push({
        kind: 'charm',
        id: requestedCharm.charmId,
        reason: isOwned(requestedCharm) ? 'inUse' : 'notOwned',
      });
    } else {
      guns.push({ weaponId: gun.weaponId, charm });
    }
  }

  // A skipped gun keeps its charm, unless that instance has moved to another gun.
  for (const { weaponId, charm } of skippedGuns) {
    if (charm && guns.some(gun => gun.charm?.instanceId === charm.instanceId)) {
      guns.push({ weaponId, charm: null });
    }
  }
  return { guns, skippedItems };
};
