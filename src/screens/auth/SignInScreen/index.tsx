import { useEffect } from 'react';
import { Screen } from '../../../components/Screen';
import { useSignInFlow } from '../../../modules/accounts/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { AddressBar } from './components/AddressBar';
import { SignInPage } from './components/SignInPage';
import { SignInStatus } from './components/SignInStatus';

export const SignInScreen = ({ navigation, route }: ScreenProps<'SignIn'>) => {
  const { flow, state } = useSignInFlow(route.params?.accountId);
  const hasPage = 'attempt' in state;

  // Signing in to another account remounts the navigator instead, so this covers the active one.
  useEffect(() => {
    if (state.step === 'saved') {
      navigation.goBack();
    }
  }, [state.step, navigation]);

  return (
    <Screen>
      <AddressBar
        host={hasPage ? state.host : null}
        onClose={navigation.goBack}
      />
      {hasPage ? (
        <SignInPage
          url={state.attempt.url}
          onNavigate={flow.handleNavigation}
          onLoadError={flow.handleLoadError}
        />
      ) : (
        <SignInStatus
          state={state}
          onRetry={flow.retry}
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
};
