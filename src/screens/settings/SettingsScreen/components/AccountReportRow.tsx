import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../../i18n/format';
import type { AccountReport } from '../../../../modules/backup/types';
import { MAX_PRESET_COUNT } from '../../../../modules/presets/presets';
import { DetailRow } from './DetailRow';
import { ValueLine, ValueList } from './ValueList';

const DATA_KINDS = ['snapshots', 'wishlist', 'presets', 'matches'] as const;

export const AccountReportRow = ({ report }: { report: AccountReport }) => {
  const { t } = useTranslation();
  const { formatNumber, formatSigned } = useFormatter();
  const { gameName, tag, result } = report;
  const name = gameName ? `${gameName}#${tag}` : t('settings.accounts.unnamed');

  if (!result) {
    return (
      <DetailRow
        icon={KeyRound}
        iconColor="warning"
        title={name}
        description={t('backup.report.signInFirst')}
      />
    );
  }

  const { addedCounts, skippedPresetCount } = result;
  const hasCounts =
    skippedPresetCount > 0 || DATA_KINDS.some(kind => addedCounts[kind] > 0);

  return (
    <DetailRow
      icon={CircleCheck}
      iconColor="win"
      title={name}
      description={t(
        hasCounts ? 'backup.report.added' : 'backup.report.nothingNew',
      )}
    >
      {hasCounts && (
        <ValueList>
          {DATA_KINDS.map(kind => (
            <ValueLine
              key={kind}
              label={t(`backup.report.${kind}`)}
              value={formatSigned(addedCounts[kind])}
              color={addedCounts[kind] > 0 ? 'win' : 'text2'}
            />
          ))}
          {skippedPresetCount > 0 && (
            <ValueLine
              label={t('backup.report.skippedPresets', {
                max: MAX_PRESET_COUNT,
              })}
              value={formatNumber(skippedPresetCount)}
              color="warning"
            />
          )}
        </ValueList>
      )}
    </DetailRow>
  );
};
