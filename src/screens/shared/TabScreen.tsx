import type { ComponentProps, PropsWithChildren } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { AccountButton } from './AccountButton';
import { LiveBanner } from './LiveBanner';

/** The frame of every tab: its header with the account button, and the live lobby banner. */
export const TabScreen = ({
  actions,
  children,
  ...headerProps
}: PropsWithChildren<ComponentProps<typeof Header>>) => (
  <Screen>
    <Header
      {...headerProps}
      actions={
        <>
          {actions}
          <AccountButton />
        </>
      }
    />
    <LiveBanner />
    {children}
  </Screen>
);
