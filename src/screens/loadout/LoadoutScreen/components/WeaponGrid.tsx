import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { ScrollList } from '../../../../components/ScrollList';
import { findGun } from '../../../../modules/loadout/changes';
import { sortGuns } from '../../../../modules/loadout/sortGuns';
import type {
  Gun,
  GunTables,
  Loadout,
} from '../../../../modules/loadout/types';
import { spacing } from '../../../../theme';
import { WeaponSheet } from '../../WeaponSheet';
import { IdentityBanner } from './IdentityBanner';
import { WeaponCard } from './WeaponCard';
import { WeaponsHeader } from './WeaponsHeader';

interface WeaponGridProps {
  loadout: Loadout;
  tables: GunTables;
  onRefresh(): Promise<unknown>;
}

const getWeaponId = (gun: Gun) => gun.weaponId;

export const WeaponGrid = ({ loadout, tables, onRefresh }: WeaponGridProps) => {
  const listRef = useRef<FlashListRef<Gun>>(null);
  useScrollToTop(listRef);
  const [openWeaponId, setOpenWeaponId] = useState<string | null>(null);
  const openGun = openWeaponId !== null && findGun(loadout.guns, openWeaponId);
  const guns = useMemo(
    () => sortGuns(loadout.guns, tables.weapons),
    [loadout.guns, tables.weapons],
  );
  const renderGun = useCallback(
    ({ item }: { item: Gun }) => (
      <WeaponCard gun={item} tables={tables} onOpen={setOpenWeaponId} />
    ),
    [tables],
  );

  return (
    <>
      <ScrollList
        ref={listRef}
        data={guns}
        numColumns={2}
        gap={spacing.gutter}
        keyExtractor={getWeaponId}
        renderItem={renderGun}
        onRefresh={onRefresh}
        header={
          <>
            <IdentityBanner cardId={loadout.cardId} titleId={loadout.titleId} />
            <WeaponsHeader loadout={loadout} />
          </>
        }
      />
      {openGun && (
        <WeaponSheet
          key={openGun.weaponId}
          gun={openGun}
          loadout={loadout}
          tables={tables}
          onClose={() => setOpenWeaponId(null)}
        />
      )}
    </>
  );
};
