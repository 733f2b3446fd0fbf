import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../../components/RowGroup';
import { useFormatter } from '../../../../i18n/format';
import { useLastExportTime } from '../../../../modules/backup/hooks';
import { spacing } from '../../../../theme';
import { DetailRow } from './DetailRow';
import { ExportButton } from './ExportButton';
import { ImportButton } from './ImportButton';
import { Section } from './Section';

export const BackupSection = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const exportedAt = useLastExportTime();

  return (
    <Section title={t('backup.title')}>
      <RowGroup>
        <DetailRow
          icon={Archive}
          title={
            exportedAt
              ? t('backup.lastExport', { date: formatDate(exportedAt) })
              : t('backup.neverExported')
          }
          description={t('backup.description')}
        >
          <View style={styles.actions}>
            <ExportButton style={styles.action} />
            <ImportButton style={styles.action} />
          </View>
        </DetailRow>
      </RowGroup>
    </Section>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
