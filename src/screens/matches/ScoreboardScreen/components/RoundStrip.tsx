import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { findPlayer } from '../../../../modules/matches/summary';
import type { Match } from '../../../../modules/matches/types';
import { useScope } from '../../../../services/account/context';
import { ROUND_ENDINGS } from '../../../../store/matchRecords';
import { spacing } from '../../../../theme';
import { ENDING_ICONS, RoundCell } from './RoundCell';

/** Each round's result for the account's team. */
export const RoundStrip = ({ match }: { match: Match }) => {
  const { t } = useTranslation();
  const player = findPlayer(match, useScope().accountId);

  if (!player || match.rounds.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="title">
        {t('matches.rounds.title')}
      </Text>
      <View
        role="list"
        aria-label={t('matches.rounds.title')}
        style={styles.wrapped}
      >
        {match.rounds.map((round, index) => (
          <RoundCell
            key={index}
            round={round}
            roundIndex={index}
            player={player}
          />
        ))}
      </View>
      <View aria-hidden style={[styles.wrapped, styles.legend]}>
        {ROUND_ENDINGS.map(ending => (
          <View key={ending} style={styles.legendItem}>
            <Icon icon={ENDING_ICONS[ending]} size={12} color="text3" />
            <Text variant="tag" color="text3">
              {t(`matches.rounds.endings.${ending}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.gutter, marginTop: spacing.xs },
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  legend: { columnGap: spacing.sm },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
