import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccounts } from '../../../../modules/accounts/hooks';
import { MAX_ACCOUNT_COUNT } from '../../../../modules/accounts/slots';
import type { Account } from '../../../../modules/accounts/types';
import { AccountList } from '../../../shared/accounts/AccountList';
import { AccountOptionsSheet } from './AccountOptionsSheet';
import { Section } from './Section';

export const AccountsSection = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accounts = useAccounts();
  const [optionsAccount, setOptionsAccount] = useState<Account | null>(null);

  return (
    <Section
      title={t('settings.accounts.title')}
      caption={t('settings.accounts.usage', {
        used: accounts.length,
        limit: MAX_ACCOUNT_COUNT,
      })}
    >
      <AccountList
        onAdd={() => navigation.navigate('SignIn')}
        onOpenOptions={setOptionsAccount}
      />
      {optionsAccount && (
        <AccountOptionsSheet
          account={optionsAccount}
          onClose={() => setOptionsAccount(null)}
        />
      )}
    </Section>
  );
};
