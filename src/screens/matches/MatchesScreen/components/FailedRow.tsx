import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { showFailureToast } from '../../../../components/toast';
import { usePendingTask } from '../../../../components/usePendingTask';
import { useQueueName } from '../../../../modules/matches/hooks';
import { archivePendingMatch } from '../../../../modules/matches/pendingMatches';
import { useScope } from '../../../../services/account/context';
import { spacing } from '../../../../theme';
import { MatchRowFrame } from '../../../shared/matches/MatchRowFrame';
import { joinAccessibleName } from '../../../shared/matches/useMatchLabels';
import { LoadingRow } from './LoadingRow';

interface FailedRowProps {
  matchId: string;
  queueId: string;
}

export const FailedRow = ({ matchId, queueId }: FailedRowProps) => {
  const { t } = useTranslation();
  const scope = useScope();
  const mode = useQueueName()(queueId);
  const [isRetrying, retry] = usePendingTask(() =>
    archivePendingMatch(scope, matchId).catch(showFailureToast),
  );

  return isRetrying ? (
    <LoadingRow />
  ) : (
    <MatchRowFrame
      label={joinAccessibleName(
        t('matches.notLoaded'),
        mode,
        t('common.tryAgain'),
      )}
      color="draw"
      onPress={retry}
    >
      <View style={styles.details}>
        <Text variant="label">{t('matches.notLoaded')}</Text>
        <Text variant="caption" color="text3">
          {mode}
        </Text>
      </View>
      <View style={styles.action}>
        <Icon icon={RotateCw} size={16} color="accent" />
        <Text variant="labelSmall" color="accent">
          {t('common.tryAgain')}
        </Text>
      </View>
    </MatchRowFrame>
  );
};

const styles = StyleSheet.create({
  details: { flex: 1, paddingLeft: spacing.sm },
  action: { maxWidth: '40%', alignItems: 'center', gap: spacing.xs },
});
