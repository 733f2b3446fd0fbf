import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SectionHeader } from '../../../../components/SectionHeader';
import { StateCard } from '../../../../components/StateCard';
import { TextButton } from '../../../../components/TextButton';
import { usePendingTask } from '../../../../components/usePendingTask';
import type { PassState, TrackReward } from '../../../../modules/pass/types';
import { spacing } from '../../../../theme';
import { LevelHero } from './LevelHero';
import { RewardRail } from './RewardRail';

interface PassOverviewProps {
  state: PassState;
  isTrackExpanded: boolean;
  onToggleTrack(): void;
  onPreview(reward: TrackReward): void;
  onReload(): Promise<unknown>;
}

export const PassOverview = ({
  state,
  isTrackExpanded,
  onToggleTrack,
  onPreview,
  onReload,
}: PassOverviewProps) => {
  const { t } = useTranslation();
  const [isLoading, reload] = usePendingTask(onReload);

  if (state.status !== 'active') {
    return (
      <StateCard
        icon={Ticket}
        title={t(`pass.${state.status}.title`)}
        message={t(`pass.${state.status}.message`)}
        action={{ label: t('common.checkAgain'), isLoading, onPress: reload }}
      />
    );
  }

  return (
    <View style={styles.overview}>
      <LevelHero pass={state.pass} />
      <View>
        <SectionHeader
          title={t('pass.rewards')}
          trailing={
            <TextButton
              label={t(isTrackExpanded ? 'pass.showLess' : 'pass.fullTrack')}
              icon={isTrackExpanded ? ChevronUp : ChevronDown}
              aria-expanded={isTrackExpanded}
              onPress={onToggleTrack}
            />
          }
        />
        {!isTrackExpanded && (
          <RewardRail pass={state.pass} onPreview={onPreview} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  overview: { gap: spacing.xs },
});
