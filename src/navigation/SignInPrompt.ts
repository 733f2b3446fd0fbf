import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useScope } from '../services/account/context';
import { getSignInPromptStore } from '../store/signInPrompt.store';

/** Opens the sign-in page when it is requested for the active account. */
export const SignInPrompt = () => {
  const navigation = useNavigation();
  const { dismissAll } = useBottomSheetModal();
  const scope = useScope();
  const promptStore = getSignInPromptStore(scope);
  const { isRequested } = useStore(promptStore);

  useEffect(() => {
    if (isRequested) {
      promptStore.setState({ isRequested: false });
      // Sheets render above the stack and would cover the page.
      dismissAll();
      navigation.navigate('SignIn', { accountId: scope.accountId });
    }
  }, [isRequested, promptStore, dismissAll, navigation, scope]);

  return null;
};
