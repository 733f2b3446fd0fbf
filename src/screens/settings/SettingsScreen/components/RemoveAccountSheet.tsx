import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { showFailureToast, showToast } from '../../../../components/toast';
import { usePendingTask } from '../../../../components/usePendingTask';
import { useAccountActions } from '../../../../modules/accounts/hooks';
import type { Account } from '../../../../modules/accounts/types';
import { getAccountName } from '../../../shared/accounts/getAccountName';

interface RemoveAccountSheetProps {
  account: Account;
  onClose(): void;
}

export const RemoveAccountSheet = ({
  account,
  onClose,
}: RemoveAccountSheetProps) => {
  const { t } = useTranslation();
  const { removeAccount } = useAccountActions();
  const name = getAccountName(account, t);

  const [isRemoving, runRemoval] = usePendingTask(async () => {
    await removeAccount(account.id);
    onClose();
    showToast({ message: t('settings.accounts.removed', { name }) });
  });

  return (
    <ConfirmSheet
      isOpen
      title={t('settings.accounts.removeTitle', { name })}
      message={t('settings.accounts.removeMessage')}
      confirmLabel={t('settings.accounts.remove')}
      isLoading={isRemoving}
      onConfirm={() => runRemoval().catch(showFailureToast)}
      onClose={onClose}
    />
  );
};
