import type { Services } from '../../services/types';
import { getAccountsStore } from '../../store/accounts.store';
import { getLastExportStore } from '../../store/backup.store';
import { getPresetsStore } from '../../store/presets.store';
import { getPricesStore } from '../../store/prices.store';
import { getWishlistStore } from '../../store/wishlist.store';
import { getAccountScope } from '../accounts/registry';
import type { Account } from '../accounts/types';
import { readAllSnapshots } from '../history/archive';
import { toLocalDate } from '../history/dates';
import { readArchive } from '../matches/archive';
import { BackupError } from './BackupError';
import { countUtf8Bytes } from './byteCount';
import { assertFileSize, serializeBackup } from './fileFormat';
import { readReveals } from './reveals';
import { BACKUP_FORMAT, BACKUP_VERSION } from './schema';
import type { AccountBackup } from './types';

const readAccountBackup = async (
  services: Services,
  { id, gameName, tag }: Account,
): Promise<AccountBackup> => {
  const scope = getAccountScope(services, id);
  return {
    id,
    gameName,
    tag,
    wishlist: await getWishlistStore(scope).load(),
    presets: await getPresetsStore(scope).load(),
    reveals: await readReveals(scope),
    prices: await getPricesStore(scope).load(),
    snapshots: await readAllSnapshots(scope),
    matches: await readArchive(scope),
  };
};

/** Shares every account's data as one file. Resolves to false if the player dismisses the share sheet. */
export const exportBackup = async (services: Services) => {
  const { accounts } = await getAccountsStore(services).load();
  const exportedAt = Date.now();
  const json = serializeBackup({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    accounts: await Promise.all(
      accounts.map(account => readAccountBackup(services, account)),
    ),
  });
  // A file that the import would refuse must not pass for a backup.
  assertFileSize(countUtf8Bytes(json));

  const isShared = await services.device.sharing
    .shareJsonFile(json, `${BACKUP_FORMAT}-${toLocalDate(exportedAt)}.json`)
    .catch(() => {
      throw new BackupError('shareFailed');
    });
  if (isShared) {
    await getLastExportStore(services).update(() => exportedAt);
  }
  return isShared;
};
