import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useScope } from '../services/account/context';
import { getSignInPromptStore } from '../store/signInPrompt.store';

/** Opens the sign-in page when the active account's session asks for it, and returns the opener. */
export const useSignInPrompt = () => {
  const navigation = useNavigation();
  const scope = useScope();
  const promptStore = getSignInPromptStore(scope);
  const { isRequested } = useStore(promptStore);

  const openSignIn = useCallback(
    () => navigation.navigate('SignIn', { accountId: scope.accountId }),
    [navigation, scope],
  );

  useEffect(() => {
    if (isRequested) {
      promptStore.setState({ isRequested: false });
      openSignIn();
    }
  }, [isRequested, promptStore, openSignIn]);

  return openSignIn;
};
