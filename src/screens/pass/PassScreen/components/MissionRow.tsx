import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import type { Mission } from '../../../../modules/missions/types';
import { passStyles } from '../styles';

export const MissionRow = ({ mission }: { mission: Mission }) => {
  const { progress, target, xp, isComplete } = mission;
  const { t } = useTranslation();
  const { formatNumber, formatSigned } = useFormatter();
  const title = mission.title ?? t('pass.missions.unknown');

  return (
    <View style={passStyles.groupRow}>
      <View style={passStyles.splitRow}>
        <Text variant="title" style={passStyles.fill}>
          {title}
        </Text>
        {isComplete && (
          <Tag icon={Check} label={t('pass.missions.done')} color="win" />
        )}
        {!isComplete && xp !== null && (
          <Text variant="labelSmall" color="accent">
            {t('common.xp', { xp: formatSigned(xp) })}
          </Text>
        )}
      </View>
      {target === null ? (
        <Text variant="caption" color="text2">
          {t('pass.missions.progress', { progress: formatNumber(progress) })}
        </Text>
      ) : (
        <View style={passStyles.splitRow}>
          <ProgressBar
            label={title}
            progress={progress / target}
            color={isComplete ? 'win' : undefined}
            height={6}
            style={passStyles.fill}
          />
          <Text
            variant="caption"
            color="text2"
            align="right"
            style={styles.count}
          >
            {formatNumber(progress)} / {formatNumber(target)}
          </Text>
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  count: { minWidth: 58 },
});
