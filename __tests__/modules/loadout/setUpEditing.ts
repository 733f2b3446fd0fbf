import { loadoutQuery } from '../../../src/modules/loadout/api';
import { editLoadout } from '../../../src/modules/loadout/editQueue';
import type { LoadoutChange } from '../../../src/modules/loadout/types';
import type { setUpHarness } from '../../support/harness';

export const username = 'collector';
export const LOADOUT_READS = { urlIncludes: '/playerloadout', method: 'GET' };
export const LOADOUT_WRITES = { urlIncludes: '/playerloadout', method: 'PUT' };

/** Signs in and fetches the loadout, as opening the Loadout tab does. */
export const setUpEditing = async (
  harness: ReturnType<typeof setUpHarness>,
) => {
  const scope = await harness.launchSignedIn(username);
  const account = await harness.standIn.getAccount({ username });
  const loadout = await loadoutQuery.getFreshValue(scope);
  const findItem = (kind: string, name: string) =>
    account.ownedItems.find(
      item => item.kind === kind && item.name.includes(name),
    );
  const applyChange = (change: LoadoutChange) => editLoadout(scope, { change });

  return {
    scope,
    account,
    loadout,
    findItem,
    applyChange,

    equipCharm: (gunIndex: number, name: string) => {
      const { id, grantId, instanceIds } = findItem('charm', name);
      const charm = {
        charmId: id,
        levelId: grantId,
        instanceId: instanceIds[0],
      };
      return applyChange({
        guns: [{ weaponId: loadout.guns[gunIndex].weaponId, charm }],
      });
    },

    equipSkin: async (name: string, levelIndex = 0, variantIndex = 0) => {
      const { weaponId, skinId, levelIds, chromaIds } =
        await harness.standIn.getSkin({ idOrName: name });
      const skin = {
        skinId,
        levelId: levelIds[levelIndex],
        variantId: chromaIds[variantIndex],
      };
      return { skin, ...(await applyChange({ guns: [{ weaponId, skin }] })) };
    },

    getCachedLoadout: () =>
      scope.queryClient.getQueryData(
        loadoutQuery.getFetchOptions(scope).queryKey,
      ).value,

    getServerLoadout: async () =>
      (await harness.standIn.getAccount({ username })).loadout,
  };
};
