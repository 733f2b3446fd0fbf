import { useTranslation } from 'react-i18next';
import { FailureCard } from '../../../../components/FailureCard';
import { StateCard } from '../../../../components/StateCard';
import { useRecoveryAction } from '../../../../components/useRecoveryAction';
import type { Resource } from '../../../../hooks/types';

/** The retry card of an ended shop. With no failure, the server is still returning the old offers. */
export const OverdueCard = ({ shop }: { shop: Resource<unknown> }) => {
  const { t } = useTranslation();
  const action = useRecoveryAction(shop.failure, shop.reload);

  return shop.failure ? (
    <FailureCard error={shop.failure} onRetry={shop.reload} />
  ) : (
    <StateCard
      variant="error"
      title={t('shop.overdue.title')}
      message={t('shop.overdue.message')}
      action={action}
    />
  );
};
