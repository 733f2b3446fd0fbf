import { AccountProvider } from './src/app/AccountProvider';
import { AppProvider } from './src/app/AppProvider';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Environment } from './src/services/types';

export const App = ({ transport, device }: Environment) => (
  <AppProvider transport={transport} device={device}>
    <AccountProvider>
      <RootNavigator />
    </AccountProvider>
  </AppProvider>
);
