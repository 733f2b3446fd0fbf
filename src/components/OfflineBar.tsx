import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../i18n/format';
import { Notice } from './Notice';

export const OfflineBar = ({ updatedAt }: { updatedAt: number | null }) => {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const message =
    updatedAt === null
      ? t('common.failures.offline.title')
      : t('common.offlineLastUpdated', { time: formatTime(updatedAt) });
  return <Notice icon={WifiOff} message={message} />;
};
