import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '../../../components/ChipRow';
import {
  usePlayedQueueIds,
  useQueueName,
} from '../../../modules/matches/hooks';

interface ModeFilterProps {
  /** Null selects every mode. */
  queueId: string | null;
  onChange(queueId: string | null): void;
}

export const ModeFilter = memo(({ queueId, onChange }: ModeFilterProps) => {
  const { t } = useTranslation();
  const getQueueName = useQueueName();
  const queueIds = usePlayedQueueIds();

  return queueIds.length > 1 ? (
    <ChipRow
      label={t('matches.mode')}
      options={[
        { value: null, label: t('matches.allModes') },
        ...queueIds.map(value => ({ value, label: getQueueName(value) })),
      ]}
      value={queueId}
      onChange={onChange}
    />
  ) : null;
});
