import Sparkles from 'lucide-react-native/icons/sparkles';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollList } from '../../../../components/ScrollList';
import { StateCard } from '../../../../components/StateCard';
import { useTileColumnCount } from '../../../../components/useTileColumnCount';
import { canHoldCharm } from '../../../../modules/loadout/charms';
import {
  type GunOption,
  listCharmOptions,
  listSkinOptions,
} from '../../../../modules/loadout/options';
import type {
  Gun,
  GunSlot,
  GunTables,
  Loadout,
  Ownership,
} from '../../../../modules/loadout/types';
import { NoMatches } from '../../../shared/itemGrid/NoMatches';
import type { GunDescription } from '../../hooks/useGunDescription';
import { useLoadoutActions } from '../../hooks/useLoadoutActions';
import { usePickerItems } from '../../hooks/usePickerItems';
import { GunPreview } from './GunPreview';
import { OptionTile } from './OptionTile';
import { PickerToolbar } from './PickerToolbar';
import { SkinUpgrades } from './SkinUpgrades';

interface OptionPickerProps {
  gun: Gun;
  loadout: Loadout;
  ownership: Ownership;
  charms: GunTables['charms'];
  slot: GunSlot;
  description: GunDescription;
  onChangeSlot(slot: GunSlot): void;
}

const getOptionId = (option: GunOption) => option.id;

export const OptionPicker = ({
  gun,
  loadout,
  ownership,
  charms,
  slot,
  description,
  onChangeSlot,
}: OptionPickerProps) => {
  const { t } = useTranslation();
  const { applyChange } = useLoadoutActions();
  const [query, setQuery] = useState<string | null>(null);
  const options = useMemo(
    () =>
      slot === 'charm'
        ? listCharmOptions(gun, loadout, ownership.inventory, charms)
        : listSkinOptions(gun, ownership),
    [slot, gun, loadout, ownership, charms],
  );
  const results = usePickerItems(options, query ?? '', [
    gun.charm?.charmId,
    gun.skin.skinId,
  ]);
  const renderOption = useCallback(
    ({ item }: { item: GunOption }) => (
      <OptionTile
        option={item}
        weaponName={description.weaponName}
        onChange={applyChange}
      />
    ),
    [description.weaponName, applyChange],
  );
  const columnCount = useTileColumnCount();

  return (
    <ScrollList
      data={results}
      numColumns={columnCount}
      keyExtractor={getOptionId}
      renderItem={renderOption}
      header={
        <>
          {/* A search needs the space above the keyboard. */}
          {query === null && <GunPreview {...description} />}
          <PickerToolbar
            slot={slot}
            canChangeSlot={canHoldCharm(gun.weaponId)}
            query={query}
            onChangeSlot={onChangeSlot}
            onChangeQuery={setQuery}
          />
          {slot === 'skin' && query === null && (
            <SkinUpgrades
              gun={gun}
              ownership={ownership}
              onChange={applyChange}
            />
          )}
        </>
      }
      empty={
        options.length > 0 ? (
          <NoMatches onReset={() => setQuery(null)} />
        ) : (
          <StateCard
            icon={Sparkles}
            title={t(`loadout.picker.${slot}.emptyTitle`)}
            message={t(`loadout.picker.${slot}.emptyMessage`)}
          />
        )
      }
    />
  );
};
