import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../components/ResourceView';
import { ScrollList } from '../../../components/ScrollList';
import { useContracts, usePassState } from '../../../modules/pass/hooks';
import type { Chapter, TrackReward } from '../../../modules/pass/types';
import { spacing } from '../../../theme';
import { TabScreen } from '../../shared/TabScreen';
import { ChapterSection } from './components/ChapterSection';
import { MissionsSection } from './components/MissionsSection';
import { PaceSection } from './components/PaceSection';
import { PassOverview } from './components/PassOverview';
import { PassSkeleton } from './components/PassSkeleton';
import { RewardSheet } from './components/RewardSheet';

const getChapterKey = (chapter: Chapter) => String(chapter.number);

export const PassScreen = () => {
  const { t } = useTranslation();
  const contracts = useContracts();
  const passState = usePassState(contracts);
  const [isTrackExpanded, setIsTrackExpanded] = useState(false);
  const [previewedReward, setPreviewedReward] = useState<TrackReward | null>(
    null,
  );

  const pass = passState.data?.pass;
  // The pass and the missions come from one response, so its failure needs only one retry card.
  const hasMissionsSection = contracts.data !== undefined || !contracts.failure;

  const renderChapter = useCallback(
    ({ item }: { item: Chapter }) => (
      <ChapterSection chapter={item} onPreview={setPreviewedReward} />
    ),
    [],
  );

  return (
    <TabScreen title={t('common.tabs.pass')}>
      <ScrollList
        data={isTrackExpanded && pass ? pass.chapters : []}
        renderItem={renderChapter}
        keyExtractor={getChapterKey}
        gap={spacing.md}
        onRefresh={passState.reload}
        header={
          <ResourceView resource={passState} skeleton={<PassSkeleton />}>
            {state => (
              <PassOverview
                state={state}
                isTrackExpanded={isTrackExpanded}
                onToggleTrack={() => setIsTrackExpanded(!isTrackExpanded)}
                onPreview={setPreviewedReward}
                onReload={passState.reload}
              />
            )}
          </ResourceView>
        }
        footer={
          <>
            {hasMissionsSection && <MissionsSection contracts={contracts} />}
            {pass && !pass.isFinished && <PaceSection pass={pass} />}
          </>
        }
      />
      {previewedReward && (
        <RewardSheet
          reward={previewedReward}
          onClose={() => setPreviewedReward(null)}
        />
      )}
    </TabScreen>
  );
};
