import type { PickedFile } from '../../services/device/types';
import type { Services } from '../../services/types';
import { getAccountsStore } from '../../store/accounts.store';
import { findAccount } from '../accounts/accountList';
import { getAccountScope } from '../accounts/registry';
import { BackupError } from './BackupError';
import { createDryRunScope } from './dryRun';
import { assertFileSize, parseBackup } from './fileFormat';
import { mergeAccount } from './mergeAccount';
import type { AccountReport } from './types';

const readBackup = async (file: PickedFile) => {
  assertFileSize(file.sizeBytes);
  const text = await file.readText().catch(() => {
    throw new BackupError('unreadable');
  });
  // `sizeBytes` is 0 when the file's provider reports no size.
  assertFileSize(text.length);
  return parseBackup(text);
};

/** Merges a file that the player picks into the signed-in accounts. Null if the picker is dismissed. */
export const importBackup = async (services: Services) => {
  const file = await services.device.pickFile().catch(() => {
    throw new BackupError('unreadable');
  });
  if (!file) {
    return null;
  }
  const { accounts } = await readBackup(file);
  const accountList = await getAccountsStore(services).load();
  const targets = accounts.map(backup => ({
    backup,
    scope: findAccount(accountList, backup.id)
      ? getAccountScope(services, backup.id)
      : null,
  }));

  // A record's size depends on what is already stored, so only a merge can validate it.
  for (const { scope, backup } of targets) {
    if (scope) {
      await mergeAccount(createDryRunScope(scope), backup);
    }
  }

  const reports: AccountReport[] = [];
  for (const { scope, backup } of targets) {
    const { id, gameName, tag } = backup;
    const result = scope && (await mergeAccount(scope, backup));
    reports.push({ id, gameName, tag, result });
  }
  return reports;
};
