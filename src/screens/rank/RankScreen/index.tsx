import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useTranslation } from 'react-i18next';
import { Glow } from '../../../components/Glow';
import { IconButton } from '../../../components/IconButton';
import { ResourceView } from '../../../components/ResourceView';
import { ScrollContent } from '../../../components/ScrollContent';
import { useRatingUpdates } from '../../../modules/matches/hooks';
import { getTypicalGain } from '../../../modules/rank/calculator';
import { useOwnRank } from '../../../modules/rank/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useTheme } from '../../../theme';
import { PushedScreen } from '../../shared/PushedScreen';
import { CalculatorCard } from './components/CalculatorCard';
import { RankHero } from './components/RankHero';
import { RankSkeleton } from './components/RankSkeleton';
import { RatingBar } from './components/RatingBar';
import { TrendCard } from './components/TrendCard';
import { styles } from './styles';
import { useScrollToEndOnKeyboard } from './useScrollToEndOnKeyboard';

export const RankScreen = ({ navigation }: ScreenProps<'Rank'>) => {
  const { t } = useTranslation();
  const { pageGlow } = useTheme();
  const keyboardProps = useScrollToEndOnKeyboard();
  const ownRank = useOwnRank();
  const updates = useRatingUpdates();
  const reload = () => Promise.all([ownRank.reload(), updates.reload()]);

  return (
    <PushedScreen
      title={t('rank.title')}
      background={<Glow {...pageGlow} style={styles.glow} />}
      actions={
        <IconButton
          icon={ListOrdered}
          label={t('rank.leaderboard.title')}
          onPress={() => navigation.navigate('Leaderboard')}
        />
      }
    >
      <ResourceView
        resource={{ ...ownRank, reload }}
        skeleton={<RankSkeleton />}
      >
        {rank => (
          <ScrollContent {...keyboardProps} onRefresh={reload}>
            <RankHero rank={rank} />
            <RatingBar rank={rank} />
            <TrendCard updates={updates} />
            <CalculatorCard
              rating={rank}
              typicalGain={getTypicalGain(updates.data ?? [])}
            />
          </ScrollContent>
        )}
      </ResourceView>
    </PushedScreen>
  );
};
