import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useAnnouncement } from '../../../../components/useAnnouncement';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useIsSaving, useUndoChange } from '../../../../modules/loadout/hooks';
import type { Loadout } from '../../../../modules/loadout/types';
import { UndoButton } from '../../components/UndoButton';
import { styles } from '../styles';

const STATUSES = {
  offline: { icon: WifiOff, color: 'warning', key: 'loadout.offlineHint' },
  saving: { icon: CloudUpload, color: 'text2', key: 'loadout.saving' },
  saved: { icon: CircleCheck, color: 'win', key: 'loadout.saved' },
} as const;

/** Reports on the edits that were made since it mounted. */
export const SaveStatus = ({ loadout }: { loadout: Loadout }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSaving = useIsSaving();
  const undoChange = useUndoChange(loadout);
  const [initialVersion] = useState(loadout.version);
  const isSaved = undoChange !== null && loadout.version !== initialVersion;
  const status =
    (!isOnline && STATUSES.offline) ||
    (isSaving && STATUSES.saving) ||
    (isSaved && STATUSES.saved);
  useAnnouncement(status ? t(status.key) : null);
  if (!status) {
    return null;
  }

  return (
    <View role="status" style={[styles.row, styles.status]}>
      <Icon icon={status.icon} size={16} color={status.color} />
      <Text variant="label" color={status.color} style={styles.statusText}>
        {t(status.key)}
      </Text>
      {isSaved && <UndoButton undoChange={undoChange} />}
    </View>
  );
};
