import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { FailureCard } from '../../../../components/FailureCard';
import type { NextPage } from '../../../../modules/leaderboard/hooks';

export const NextPageFooter = ({ nextPage }: { nextPage: NextPage }) => {
  const { t } = useTranslation();

  return nextPage.error ? (
    <FailureCard error={nextPage.error} onRetry={nextPage.load} />
  ) : (
    <Button
      variant="glass"
      label={t('rank.leaderboard.loadMore')}
      isLoading={nextPage.isLoading}
      onPress={nextPage.load}
    />
  );
};
