import { useTranslation } from 'react-i18next';
import { describeFailure } from './describeFailure';
import { StateCard } from './StateCard';
import { useRecoveryAction } from './useRecoveryAction';

interface FailureCardProps {
  error: unknown;
  /** The button shows a spinner until a returned promise settles. */
  onRetry(): unknown;
}

export const FailureCard = ({ error, onRetry }: FailureCardProps) => {
  const { t } = useTranslation();
  const action = useRecoveryAction(error, onRetry);
  return (
    <StateCard variant="error" {...describeFailure(error, t)} action={action} />
  );
};
