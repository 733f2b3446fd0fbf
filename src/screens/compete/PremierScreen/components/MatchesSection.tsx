import Swords from 'lucide-react-native/icons/swords';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../../../components/SectionHeader';
import { StateCard } from '../../../../components/StateCard';
import { TextButton } from '../../../../components/TextButton';
import type { PremierMatch } from '../../../../modules/premier/types';
import { premierStyles } from '../styles';
import { TeamMatchRow } from './TeamMatchRow';

/** The rows are in a scroll view, which mounts every one that it is given. */
const PAGE_SIZE = 10;

export const MatchesSection = ({ matches }: { matches: PremierMatch[] }) => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <View style={premierStyles.section}>
      <SectionHeader title={t('common.tabs.matches')} />
      {matches.slice(0, visibleCount).map(match => (
        <TeamMatchRow key={match.id} match={match} />
      ))}
      {matches.length > visibleCount && (
        <TextButton
          label={t('compete.premier.showMoreMatches')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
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
