import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/format';
import { useAccounts } from '../../../../modules/accounts/hooks';
import type { Account } from '../../../../modules/accounts/types';
import { useShopCheck } from '../../../../modules/alerts/hooks';
import { getAccountName } from '../../../shared/accounts/getAccountName';
import { DetailRow } from './DetailRow';
import { ValueLine, ValueList } from './ValueList';

const ShopCheckLine = ({ account }: { account: Account }) => {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useFormatter();
  const succeededAt = useShopCheck(account.id).data?.succeededAt;
  const label = getAccountName(account, t);

  if (account.needsSignIn) {
    const value = t('common.failures.signInRequired.title');
    return <ValueLine label={label} value={value} color="warning" />;
  }
  if (!succeededAt) {
    const value = succeededAt === null ? t('alerts.checks.none') : '';
    return <ValueLine label={label} value={value} color="text2" />;
  }
  const value = `${formatShortDate(succeededAt)} · ${formatTime(succeededAt)}`;
  return <ValueLine label={label} value={value} />;
};

export const ShopChecksRow = () => {
  const { t } = useTranslation();
  const accounts = useAccounts();

  return (
    <DetailRow
      icon={RefreshCw}
      title={t('alerts.checks.title')}
      description={t('alerts.checks.description')}
    >
      <ValueList>
        {accounts.map(account => (
          <ShopCheckLine key={account.id} account={account} />
        ))}
      </ValueList>
    </DetailRow>
  );
};
