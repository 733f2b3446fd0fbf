import Crosshair from 'lucide-react-native/icons/crosshair';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ResourceView } from '../../../components/ResourceView';
import { StateCard } from '../../../components/StateCard';
import { combineResources } from '../../../hooks/resources';
import { useRefetchOnFocus } from '../../../hooks/useRefetchOnFocus';
import { loadoutQuery } from '../../../modules/loadout/api';
import { useLoadout } from '../../../modules/loadout/hooks';
import { useGunTables } from '../../../modules/loadout/itemHooks';
import { accountLevelQuery } from '../../../modules/players/api';
import { TabScreen } from '../../shared/TabScreen';
import { PresetsSheet } from '../PresetsSheet';
import { LoadoutSkeleton } from './components/LoadoutSkeleton';
import { WeaponGrid } from './components/WeaponGrid';

const QUERY_KEYS = [loadoutQuery.key, accountLevelQuery.key];

export const LoadoutScreen = () => {
  const { t } = useTranslation();
  const loadout = useLoadout();
  const resource = combineResources({ loadout, tables: useGunTables() });
  const [arePresetsOpen, setArePresetsOpen] = useState(false);
  useRefetchOnFocus(QUERY_KEYS);

  return (
    <TabScreen
      title={t('common.tabs.loadout')}
      actions={
        <Button
          variant="glass"
          isCompact
          icon={Layers}
          label={t('loadout.presets.title')}
          isDisabled={!loadout.data}
          onPress={() => setArePresetsOpen(true)}
        />
      }
    >
      <ResourceView
        resource={resource}
        skeleton={<LoadoutSkeleton />}
        isEmpty={data => data.loadout.guns.length === 0}
        empty={
          <StateCard
            icon={Crosshair}
            title={t('loadout.noWeapons.title')}
            message={t('loadout.noWeapons.message')}
            action={{ label: t('common.tryAgain'), onPress: loadout.reload }}
          />
        }
      >
        {data => <WeaponGrid {...data} onRefresh={resource.reload} />}
      </ResourceView>
      {loadout.data && (
        <PresetsSheet
          isOpen={arePresetsOpen}
          loadout={loadout.data}
          onClose={() => setArePresetsOpen(false)}
        />
      )}
    </TabScreen>
  );
};
