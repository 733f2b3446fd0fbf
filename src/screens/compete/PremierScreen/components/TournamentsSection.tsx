import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowGroup } from '../../../../components/RowGroup';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import type { PremierTournament } from '../../../../modules/premier/types';
import { accents } from '../../../../theme';
import { premierStyles } from '../styles';
import { IconBadge } from './IconBadge';
import { useFormatPoints } from './useFormatPoints';

export const TournamentsSection = ({
  tournaments,
}: {
  tournaments: PremierTournament[];
}) => {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatter();
  const formatPoints = useFormatPoints();

  if (tournaments.length === 0) {
    return null;
  }

  return (
    <View style={premierStyles.section}>
      <SectionHeader title={t('compete.premier.tournaments')} />
      <RowGroup>
        {tournaments.map(({ id, placement, startsAt, earnedPoints }) => (
          <View key={id} accessible style={premierStyles.row}>
            <IconBadge icon={Trophy} accent={accents.amber} />
            <View style={premierStyles.fill}>
              <Text variant="title">
                {t('compete.premier.placement', { placement })}
              </Text>
              <Text variant="caption" color="text2">
                {formatWeekdayDate(startsAt)}
              </Text>
            </View>
            <Text variant="title">{formatPoints(earnedPoints)}</Text>
          </View>
        ))}
      </RowGroup>
    </View>
  );
};
