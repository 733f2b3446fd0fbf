import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { RowGroup } from '../../../../components/RowGroup';
import { Sheet } from '../../../../components/Sheet';
import type { AccountReport } from '../../../../modules/backup/types';
import { AccountReportRow } from './AccountReportRow';

interface ImportReportSheetProps {
  reports: readonly AccountReport[];
  onClose(): void;
}

export const ImportReportSheet = ({
  reports,
  onClose,
}: ImportReportSheetProps) => {
  const { t } = useTranslation();
  const hasMergedAccount = reports.some(report => report.result);

  return (
    <Sheet
      isOpen
      title={t(
        hasMergedAccount ? 'backup.report.title' : 'backup.report.signInTitle',
      )}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <RowGroup>
        {reports.map(report => (
          <AccountReportRow key={report.id} report={report} />
        ))}
      </RowGroup>
    </Sheet>
  );
};
