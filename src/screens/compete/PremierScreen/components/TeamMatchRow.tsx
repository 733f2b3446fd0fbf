import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import { useOpponentName } from '../../../../modules/premier/hooks';
import type { PremierMatch } from '../../../../modules/premier/types';
import { MatchRowFrame } from '../../../shared/matches/MatchRowFrame';
import { premierStyles } from '../styles';
import { TeamCrest } from './TeamCrest';
import { useFormatPoints } from './useFormatPoints';

export const TeamMatchRow = ({ match }: { match: PremierMatch }) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  const formatPoints = useFormatPoints();
  const navigation = useNavigation();
  const opponent = useOpponentName(match);

  const color = match.outcome ?? 'draw';
  const result = t(`matches.results.${match.outcome ?? 'none'}`);
  const opponentName = opponent?.name || t('compete.premier.opponent');
  const date = formatWeekdayDate(match.startsAt);
  const points = formatPoints(match.earnedPoints);

  return (
    <MatchRowFrame
      label={[result, opponentName, date, points].filter(Boolean).join(', ')}
      color={color}
      onPress={() => navigation.navigate('Scoreboard', { matchId: match.id })}
    >
      <TeamCrest tag={opponent?.tag ?? ''} />
      <View style={premierStyles.fill}>
        <Text variant="title" color={color}>
          {result}
        </Text>
        <Text variant="label">{opponentName}</Text>
      </View>
      <View>
        <Text variant="title" align="right">
          {points}
        </Text>
        <Text variant="caption" color="text2" align="right">
          {date}
        </Text>
      </View>
    </MatchRowFrame>
  );
};
