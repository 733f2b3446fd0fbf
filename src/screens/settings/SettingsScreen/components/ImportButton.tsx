import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';
import { Button } from '../../../../components/Button';
import { BackupError } from '../../../../modules/backup/BackupError';
import { importBackup } from '../../../../modules/backup/importBackup';
import { useServices } from '../../../../services/context';
import { BackupErrorSheet } from './BackupErrorSheet';
import { ImportReportSheet } from './ImportReportSheet';

export const ImportButton = ({ style }: Pick<ViewProps, 'style'>) => {
  const { t } = useTranslation();
  const services = useServices();
  const { mutate, isPending, data, error, reset } = useMutation({
    mutationFn: () => importBackup(services),
  });

  return (
    <>
      <Button
        variant="glass"
        isCompact
        icon={Download}
        label={t('backup.import')}
        isLoading={isPending}
        onPress={mutate}
        style={style}
      />
      {data && <ImportReportSheet reports={data} onClose={reset} />}
      {error && (
        <BackupErrorSheet
          title={t('backup.importFailed')}
          subtitle={t(
            error instanceof BackupError
              ? 'backup.nothingChanged'
              : 'backup.interrupted',
          )}
          error={error}
          onClose={reset}
        />
      )}
    </>
  );
};
