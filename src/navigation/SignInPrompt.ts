import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useScope } from '../services/account/context';
import {
  clearSignInPrompt,
  getSignInPromptStore,
} from '../store/signInPrompt.store';

/** Opens the sign-in page when it is requested for the active account. */
export const SignInPrompt = () => {
  const navigation = useNavigation();
  const { dismissAll } = useBottomSheetModal();
  const scope = useScope();
  const { isRequested } = useStore(getSignInPromptStore(scope));

  useEffect(() => {
    if (!isRequested) {
      return;
    }
    clearSignInPrompt(scope);
    // New params would restart an open page, which may be for another account.
    if (!navigation.getState()?.routes.some(route => route.name === 'SignIn')) {
      // Sheets render above the stack and would cover the page.
      dismissAll();
      navigation.navigate('SignIn', { accountId: scope.accountId });
    }
  }, [isRequested, dismissAll, navigation, scope]);

  return null;
};
