import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { FailureCard } from '../../../../components/FailureCard';
import { ScrollContent } from '../../../../components/ScrollContent';
import { StateCard } from '../../../../components/StateCard';
import { Text } from '../../../../components/Text';
import type { SignInState } from '../../../../modules/accounts/signInFlow';
import { useTheme } from '../../../../theme';
import { useStyles } from '../styles';

interface SignInStatusProps {
  state: SignInState;
  onRetry(): void;
  onClose(): void;
}

/** What the screen shows before and after the publisher's page. */
export const SignInStatus = ({
  state,
  onRetry,
  onClose,
}: SignInStatusProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const retryAction = { label: t('common.tryAgain'), onPress: onRetry };

  return (
    <ScrollContent contentContainerStyle={styles.status}>
      {state.step === 'saving' && (
        <>
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <Text role="status" color="text2" align="center">
            {t('signIn.signingIn')}
          </Text>
        </>
      )}
      {state.step === 'saveFailed' && (
        <FailureCard error={state.failure} onRetry={onRetry} />
      )}
      {state.step === 'noToken' && (
        <StateCard
          variant="error"
          title={t('signIn.failed')}
          message={t('signIn.failedHint')}
          action={retryAction}
        />
      )}
      {state.step === 'pageFailed' && (
        <StateCard
          variant="error"
          title={t('signIn.pageFailed')}
          message={t('signIn.pageFailedHint')}
          action={retryAction}
        />
      )}
      {state.step === 'limitReached' && (
        <StateCard
          icon={Users}
          title={t('signIn.accountLimit')}
          message={t('signIn.accountLimitHint')}
          action={{ label: t('common.done'), onPress: onClose }}
        />
      )}
    </ScrollContent>
  );
};
