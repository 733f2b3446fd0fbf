import Layers from 'lucide-react-native/icons/layers';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/Notice';
import { ResourceView } from '../../../../components/ResourceView';
import { ScrollList } from '../../../../components/ScrollList';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { StateCard } from '../../../../components/StateCard';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { includesChange } from '../../../../modules/loadout/changes';
import type { Loadout } from '../../../../modules/loadout/types';
import { usePresets } from '../../../../modules/presets/hooks';
import { type PresetActions, PresetRow } from './PresetRow';

interface PresetListProps extends PresetActions {
  loadout: Loadout;
  header: ReactNode;
}

export const PresetList = ({
  loadout,
  header,
  ...actions
}: PresetListProps) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const resource = usePresets();

  return (
    <ResourceView
      resource={resource}
      skeleton={<SkeletonGrid rowCount={4} height={70} />}
    >
      {presets => (
        <ScrollList
          data={presets}
          keyExtractor={preset => preset.id}
          renderItem={({ item }) => (
            <PresetRow
              preset={item}
              isEquipped={includesChange(loadout, item.loadout)}
              {...actions}
            />
          )}
          header={
            <>
              {!isOnline && (
                <Notice icon={WifiOff} message={t('loadout.offlineHint')} />
              )}
              {header}
            </>
          }
          empty={
            <StateCard
              icon={Layers}
              title={t('loadout.presets.emptyTitle')}
              message={t('loadout.presets.emptyMessage')}
            />
          }
        />
      )}
    </ResourceView>
  );
};
