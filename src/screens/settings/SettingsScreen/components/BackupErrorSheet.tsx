import type { TFunction } from 'i18next';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { describeFailure } from '../../../../components/describeFailure';
import { Sheet } from '../../../../components/Sheet';
import { StateCard } from '../../../../components/StateCard';
import { BackupError } from '../../../../modules/backup/BackupError';
import { MAX_FILE_MEGABYTES } from '../../../../modules/backup/fileFormat';

interface BackupErrorSheetProps {
  title: string;
  subtitle?: string;
  error: Error;
  onClose(): void;
}

const describeError = (error: Error, t: TFunction) =>
  error instanceof BackupError
    ? {
        icon: FileX,
        title: t(`backup.problems.${error.problem}.title`),
        message: t(`backup.problems.${error.problem}.message`, {
          // The spaces let a long path wrap.
          location: error.location.replaceAll('.', ' › '),
          megabytes: MAX_FILE_MEGABYTES,
        }),
      }
    : describeFailure(error, t);

export const BackupErrorSheet = ({
  error,
  ...sheetProps
}: BackupErrorSheetProps) => {
  const { t } = useTranslation();
  return (
    <Sheet isOpen {...sheetProps}>
      <StateCard variant="error" {...describeError(error, t)} />
    </Sheet>
  );
};
