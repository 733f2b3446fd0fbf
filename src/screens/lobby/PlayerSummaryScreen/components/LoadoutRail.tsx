import Crosshair from 'lucide-react-native/icons/crosshair';
import { useTranslation } from 'react-i18next';
import { Rail } from '../../../../components/Rail';
import { ResourceView } from '../../../../components/ResourceView';
import { SectionHeader } from '../../../../components/SectionHeader';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { StateCard } from '../../../../components/StateCard';
import { combineResources, mapResource } from '../../../../hooks/resources';
import type { Resource } from '../../../../hooks/types';
import { useCatalogueTable } from '../../../../modules/catalogue/hooks';
import { listEquippedSkins } from '../../../../modules/lobby/equippedSkins';
import type { EquippedWeapon } from '../../../../modules/lobby/types';
import { radii } from '../../../../theme';
import { WeaponTile } from './WeaponTile';

export const LoadoutRail = ({
  weapons,
}: {
  weapons: Resource<EquippedWeapon[]>;
}) => {
  const { t } = useTranslation();
  const skins = useCatalogueTable('skins');

  return (
    <>
      <SectionHeader title={t('common.tabs.loadout')} />
      <ResourceView
        resource={mapResource(combineResources({ weapons, skins }), data =>
          listEquippedSkins(data.weapons, data.skins),
        )}
        skeleton={
          <SkeletonGrid
            rowCount={1}
            columnCount={2}
            height={148}
            radius={radii.tile}
          />
        }
        empty={
          <StateCard
            icon={Crosshair}
            title={t('lobby.summary.noLoadout.title')}
            message={t('lobby.summary.noLoadout.message')}
          />
        }
        hidesNotice
      >
        {equippedSkins => (
          <Rail role="group" aria-label={t('common.tabs.loadout')}>
            {equippedSkins.map(equipped => (
              <WeaponTile key={equipped.weaponId} {...equipped} />
            ))}
          </Rail>
        )}
      </ResourceView>
    </>
  );
};
