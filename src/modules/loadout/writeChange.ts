import type { AccountScope } from '../../services/account/types';
import { Failure } from '../../services/failure';
import { ignoreError } from '../../utils/promises';
import { inventoryQuery } from '../inventory/api';
import { fetchLoadoutDocument, loadoutQuery, putLoadoutDocument } from './api';
import { diffLoadouts, includesChange } from './changes';
import { loadDetailedSkins } from './detailedSkins';
import { resolveChange } from './resolveChange';
import type { LoadoutDocument } from './schema';
import type { EditResult, LoadoutChange } from './types';

interface WriteOptions {
  /** The version that the player saw when making the change. */
  expectedVersion: number | undefined;
  /** Called after the reads, before anything is sent. */
  throwIfCanceled(): void;
}

const refreshLoadout = async (scope: AccountScope) => {
  const document = await fetchLoadoutDocument(scope);
  await loadoutQuery.setValue(scope, document.loadout);
  return document;
};

/** Ignores the cached inventory, since an item may have been refunded after it was fetched. */
const refreshInventory = async (scope: AccountScope) => {
  const { value } = await scope.queryClient.fetchQuery({
    ...inventoryQuery.getFetchOptions(scope),
    staleTime: 0,
  });
  return value;
};

/** Resolves to the new loadout only if it includes `change`. */
const sendChange = async (
  scope: AccountScope,
  document: LoadoutDocument,
  change: LoadoutChange,
) => {
  try {
    const { loadout } = await putLoadoutDocument(scope, document, change);
    await loadoutQuery.setValue(scope, loadout);
    if (!includesChange(loadout, change)) {
      throw new Failure('rejected', 'The PUT response lacks the change');
    }
    return loadout;
  } catch (error) {
    // A write can take effect even though its response is lost, so a read decides.
    const latest = await refreshLoadout(scope).catch(ignoreError);
    if (latest && includesChange(latest.loadout, change)) {
      return latest.loadout;
    }
    // That read may have failed or lagged, so the next focus or reconnect must read again.
    await scope.queryClient.invalidateQueries({
      queryKey: loadoutQuery.key,
      refetchType: 'none',
    });
    throw error;
  }
};

/** One read-modify-write of the loadout. Only the edit queue may call it. */
export const writeChange = async (
  scope: AccountScope,
  change: LoadoutChange,
  { expectedVersion, throwIfCanceled }: WriteOptions,
): Promise<EditResult & { version: number }> => {
  const skins = await loadDetailedSkins(scope.services, change);
  const [document, inventory] = await Promise.all([
    refreshLoadout(scope),
    refreshInventory(scope),
  ]);
  throwIfCanceled();

  const { loadout } = document;
  if (loadout.version !== expectedVersion) {
    throw new Failure(
      'conflict',
      `Expected loadout version ${expectedVersion}, read ${loadout.version}`,
    );
  }

  const { target, skippedItems } = resolveChange(loadout, change, {
    inventory,
    skins,
  });
  const difference = diffLoadouts(loadout, target);
  const { version } = difference
    ? await sendChange(scope, document, difference)
    : loadout;
  return { version, skippedItems, undoChange: diffLoadouts(target, loadout) };
};
