import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Button } from '../../../../components/Button';
import { showToast } from '../../../../components/toast';
import { exportBackup } from '../../../../modules/backup/exportBackup';
import { useServices } from '../../../../services/context';
import { BackupErrorSheet } from './BackupErrorSheet';

export const ExportButton = ({ style }: Pick<ViewProps, 'style'>) => {
  const { t } = useTranslation();
  const services = useServices();
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => exportBackup(services),
    onSuccess: isShared => {
      if (isShared) {
        showToast({ message: t('backup.exported') });
      }
    },
  });

  return (
    <>
      <Button
        variant="glass"
        isCompact
        icon={Share}
        label={t('backup.export')}
        isLoading={isPending}
        onPress={mutate}
        style={style}
      />
      {error && (
        <BackupErrorSheet
          title={t('backup.exportFailed')}
          error={error}
          onClose={reset}
        />
      )}
    </>
  );
};
