import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useActiveAccount } from '../modules/accounts/hooks';
import { getAccountScope } from '../modules/accounts/registry';
import { ScopeContext } from '../services/account/context';
import { useServices } from '../services/context';

/** Keyed by account id, so that a switch remounts every screen and no state crosses accounts. */
export const AccountProvider = ({ children }: PropsWithChildren) => {
  const services = useServices();
  const account = useActiveAccount();
  if (!account) {
    return children;
  }

  const scope = getAccountScope(services, account.id);
  return (
    <ScopeContext key={account.id} value={scope}>
      <QueryClientProvider client={scope.queryClient}>
        {children}
      </QueryClientProvider>
    </ScopeContext>
  );
};
