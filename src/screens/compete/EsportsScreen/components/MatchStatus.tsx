import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import type { EsportsMatch } from '../../../../modules/esports/types';

interface MatchStatusProps {
  match: EsportsMatch;
  timeOrScore: string;
}

export const MatchStatus = ({ match, timeOrScore }: MatchStatusProps) => {
  const { t } = useTranslation();
  const isLive = match.state === 'live';

  return (
    <View style={styles.status}>
      {isLive && (
        <Tag
          variant="solid"
          color="win"
          icon={Radio}
          label={t('compete.esports.live')}
        />
      )}
      <Text variant={isLive ? 'display' : 'h2'}>{timeOrScore}</Text>
      <Text
        variant="labelSmall"
        color={isLive ? 'text' : 'accent'}
        align="center"
      >
        {match.leagueName}
      </Text>
      <Text variant="caption" color={isLive ? 'text' : 'text2'} align="center">
        {match.stageName}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  status: { flex: 1, alignItems: 'center' },
});
