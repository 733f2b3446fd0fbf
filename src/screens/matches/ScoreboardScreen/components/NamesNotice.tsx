import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/Notice';
import { OfflineBar } from '../../../../components/OfflineBar';
import { useRecoveryAction } from '../../../../components/useRecoveryAction';
import type { Resource } from '../../../../hooks/types';

export const NamesNotice = ({ names }: { names: Resource<unknown> }) => {
  const { t } = useTranslation();
  const action = useRecoveryAction(names.failure, names.reload);

  if (!names.failure) {
    return null;
  }
  return names.failure.kind === 'offline' ? (
    <OfflineBar updatedAt={null} />
  ) : (
    <Notice
      icon={CloudAlert}
      message={t('matches.scoreboard.namesFailed')}
      action={action}
    />
  );
};
