import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { isFailure } from '../services/failure';
import { OpenSignInContext } from './OpenSignInContext';
import type { Action } from './types';
import { usePendingTask } from './usePendingTask';

/** The action that resolves `error`: signing in when the session has expired, otherwise a retry. */
export const useRecoveryAction = (
  error: unknown,
  onRetry: () => unknown,
): Action => {
  const { t } = useTranslation();
  const openSignIn = useContext(OpenSignInContext);
  const [isRetrying, runRetry] = usePendingTask(onRetry);

  return openSignIn && isFailure(error, 'signInRequired')
    ? { label: t('common.signIn'), onPress: openSignIn }
    : { label: t('common.tryAgain'), onPress: runRetry, isLoading: isRetrying };
};
