import { onlineManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import type { AccountScope } from '../../services/account/types';
import { Failure, toFailure } from '../../services/failure';
import { getLoadoutUndoStore } from '../../store/loadoutUndo.store';
import { memoizeByOwner } from '../../utils/memoizeByOwner';
import { loadoutQuery } from './api';
import type { EditResult, LoadoutEdit } from './types';
import { writeChange } from './writeChange';

interface QueuedEdit extends LoadoutEdit {
  expectedVersion: number | undefined;
  cancelReason?: Failure;
}

const getQueue = memoizeByOwner((_scope: AccountScope) => ({
  runExclusively: pLimit(1),
  edits: new Set<QueuedEdit>(),
}));

const getDisplayedVersion = (scope: AccountScope) => {
  const { queryClient } = scope;
  const entry =
    queryClient.getQueryData(loadoutQuery.getFetchOptions(scope).queryKey) ??
    queryClient.getQueryData(loadoutQuery.getReadOptions(scope).queryKey);
  return entry?.value.version;
};

const runEdit = async (scope: AccountScope, edit: QueuedEdit) => {
  const { edits } = getQueue(scope);
  const throwIfCanceled = () => {
    if (edit.cancelReason) {
      throw edit.cancelReason;
    }
  };

  throwIfCanceled();
  try {
    const { version, ...result } = await writeChange(scope, edit.change, {
      expectedVersion: edit.expectedVersion,
      throwIfCanceled,
    });
    // The player's own write is not a conflict for the edits behind it.
    for (const queuedEdit of edits) {
      queuedEdit.expectedVersion = version;
    }
    if (result.undoChange) {
      getLoadoutUndoStore(scope).setState(
        edit.isUndo ? null : { change: result.undoChange, version },
      );
    }
    return result;
  } catch (error) {
    // The edits behind this one were made on a loadout that is now rolled back.
    for (const queuedEdit of edits) {
      queuedEdit.cancelReason ??= toFailure(error);
    }
    throw error;
  }
};

/**
 * The only way to write to an account. Edits run one at a time, in order. An edit that has not
 * been sent is canceled when an earlier one fails or when the device goes offline.
 */
export const editLoadout = async (
  scope: AccountScope,
  request: LoadoutEdit,
): Promise<EditResult> => {
  const { runExclusively, edits } = getQueue(scope);
  const edit: QueuedEdit = {
    ...request,
    expectedVersion: getDisplayedVersion(scope),
  };
  const cancelIfOffline = () => {
    if (!onlineManager.isOnline()) {
      edit.cancelReason ??= new Failure('offline', 'The edit was not sent');
    }
  };

  cancelIfOffline();
  const unsubscribe = onlineManager.subscribe(cancelIfOffline);
  edits.add(edit);
  try {
    return await runExclusively(() => runEdit(scope, edit));
  } finally {
    edits.delete(edit);
    unsubscribe();
  }
};
