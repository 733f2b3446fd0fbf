import { useCallback } from 'react';
import { AfterFirstFrame } from '../components/AfterFirstFrame';
import { OpenSignInContext } from '../components/OpenSignInContext';
import { SheetProvider } from '../components/SheetProvider';
import { useLobbyPolling } from '../modules/lobby/hooks';
import { AvatarSync } from '../screens/loadout/components/AvatarSync';
import { AlertsOffer } from '../screens/settings/components/AlertsOffer';
import { useScope } from '../services/account/context';
import { requestSignInPrompt } from '../store/signInPrompt.store';
import { ShopRequestHandler } from './ShopRequestHandler';
import { SignedInNavigator } from './SignedInNavigator';
import { SignInPrompt } from './SignInPrompt';

/** The screens of the active account, and what can appear above any of them. */
export const SignedInRoot = () => {
  const scope = useScope();
  const openSignIn = useCallback(() => requestSignInPrompt(scope), [scope]);
  useLobbyPolling();

  return (
    <OpenSignInContext value={openSignIn}>
      <SheetProvider>
        <SignedInNavigator />
        <SignInPrompt />
        <ShopRequestHandler />
        <AfterFirstFrame>
          <AlertsOffer />
          <AvatarSync />
        </AfterFirstFrame>
      </SheetProvider>
    </OpenSignInContext>
  );
};
