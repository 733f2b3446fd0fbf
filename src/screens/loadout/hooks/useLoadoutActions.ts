import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo } from 'react';
import { describeFailure } from '../../../components/describeFailure';
import { showToast } from '../../../components/toast';
import type { Action } from '../../../components/types';
import { i18n } from '../../../i18n';
import { useEditLoadout } from '../../../modules/loadout/hooks';
import type {
  EditResult,
  LoadoutChange,
  LoadoutEdit,
} from '../../../modules/loadout/types';
import { isFailure } from '../../../services/failure';

const showNotSavedToast = (error: unknown) => {
  if (!isFailure(error, 'aborted')) {
    const { icon, title, message } = describeFailure(error, i18n.t);
    showToast({
      icon,
      message: i18n.t('loadout.notSaved', { reason: title }),
      detail: message,
    });
  }
};

/** Shows `message`, or the reason for a skip that left nothing to write. */
const showResultToast = (
  { skippedItems, undoChange }: EditResult,
  message?: string,
  action?: Action,
) => {
  const [skippedItem] = skippedItems;
  if (skippedItem && !undoChange) {
    const reason = i18n.t(`loadout.skipped.${skippedItem.reason}`);
    showToast({
      icon: CircleAlert,
      message: i18n.t('loadout.notSaved', { reason }),
    });
  } else if (message) {
    const detail =
      skippedItem &&
      i18n.t('loadout.skipped.count', { count: skippedItems.length });
    showToast({ icon: CircleCheck, message, detail, action });
  }
};

const createActions = (runEdit: (edit: LoadoutEdit) => Promise<EditResult>) => {
  /** Reports a failure to the player, and then resolves to undefined. */
  const submitEdit = (edit: LoadoutEdit) =>
    runEdit(edit).catch(showNotSavedToast);

  const undoEdit = async (change: LoadoutChange) => {
    const result = await submitEdit({ change, isUndo: true });
    if (result) {
      showResultToast(result, i18n.t('loadout.undone'));
    }
  };

  const reportResult = (result: EditResult, successMessage?: string) => {
    const { undoChange } = result;
    const action = undoChange && {
      label: i18n.t('common.undo'),
      onPress: () => undoEdit(undoChange),
    };
    showResultToast(result, successMessage, action ?? undefined);
  };

  /** With `successMessage`, a toast confirms the change and offers to undo it. */
  const applyChange = async (
    change: LoadoutChange,
    successMessage?: string,
  ) => {
    const result = await submitEdit({ change });
    if (result) {
      reportResult(result, successMessage);
    }
  };

  return { submitEdit, reportResult, applyChange, undoEdit };
};

/** Loadout edits with their feedback. The functions are stable and never reject. */
export const useLoadoutActions = () => {
  const { mutateAsync } = useEditLoadout();
  return useMemo(() => createActions(mutateAsync), [mutateAsync]);
};
