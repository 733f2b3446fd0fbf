import Swords from 'lucide-react-native/icons/swords';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../../../components/SectionHeader';
import { StateCard } from '../../../../components/StateCard';
import type { PremierMatch } from '../../../../modules/premier/types';
import { premierStyles } from '../styles';
import { TeamMatchRow } from './TeamMatchRow';

export const MatchesSection = ({ matches }: { matches: PremierMatch[] }) => {
  const { t } = useTranslation();

  return (
    <View style={premierStyles.section}>
      <SectionHeader title={t('common.tabs.matches')} />
      {matches.map(match => (
        <TeamMatchRow key={match.id} match={match} />
      ))}
      {matches.length === 0 && (
        <StateCard
          icon={Swords}
          title={t('compete.premier.noMatches.title')}
          message={t('compete.premier.noMatches.message')}
        />
      )}
    </View>
  );
};
