import { RowGroup } from '../../../components/RowGroup';
import { showFailureToast } from '../../../components/toast';
import {
  useAccountActions,
  useAccounts,
  useActiveAccount,
} from '../../../modules/accounts/hooks';
import type { Account } from '../../../modules/accounts/types';
import { AccountRow } from './AccountRow';
import { AddAccountRow } from './AddAccountRow';

interface AccountListProps {
  /** Not called when the account limit is reached. */
  onAdd(): void;
  /** Called when a row is pressed, as the switch starts. */
  onSelect?(): void;
  onOpenOptions?(account: Account): void;
}

export const AccountList = ({
  onAdd,
  onSelect,
  onOpenOptions,
}: AccountListProps) => {
  const accounts = useAccounts();
  const activeAccount = useActiveAccount();
  const { switchAccount } = useAccountActions();

  const selectAccount = ({ id }: Account) => {
    onSelect?.();
    switchAccount(id).catch(showFailureToast);
  };

  return (
    <RowGroup>
      {accounts.map(account => (
        <AccountRow
          key={account.id}
          account={account}
          isActive={account === activeAccount}
          onSelect={selectAccount}
          onOpenOptions={onOpenOptions}
        />
      ))}
      <AddAccountRow accountCount={accounts.length} onAdd={onAdd} />
    </RowGroup>
  );
};
