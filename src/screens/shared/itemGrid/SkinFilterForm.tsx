import { useTranslation } from 'react-i18next';
import { getRarityIcon } from '../../../components/RarityIcon';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { Segmented } from '../../../components/Segmented';
import { RARITIES } from '../../../config/rarities';
import { useCatalogueTable } from '../../../modules/catalogue/hooks';
import type { SkinFilters } from '../../../modules/skins/types';
import { sortByName } from '../../../utils/search';
import { ChipGroup } from './ChipGroup';

export interface SkinFilterFormProps {
  filters: SkinFilters;
  hasOwnershipFilter?: boolean;
  onChange(filters: SkinFilters): void;
}

const SORT_ORDERS = ['rarity', 'name', 'price'] as const;
const OWNERSHIP_FILTERS = ['all', 'owned', 'notOwned'] as const;

export const SkinFilterForm = ({
  filters,
  hasOwnershipFilter,
  onChange,
}: SkinFilterFormProps) => {
  const { t } = useTranslation();
  const weapons = useCatalogueTable('weapons').data?.rows ?? [];

  return (
    <ScrollContent>
      {hasOwnershipFilter && (
        <>
          <SectionHeader title={t('skins.filters.ownership')} />
          <Segmented
            label={t('skins.filters.ownership')}
            options={OWNERSHIP_FILTERS.map(value => ({
              value,
              label: t(`skins.filters.${value}`),
            }))}
            value={filters.ownership}
            onChange={ownership => onChange({ ...filters, ownership })}
          />
        </>
      )}
      <SectionHeader title={t('skins.filters.sortBy')} />
      <Segmented
        label={t('skins.filters.sortBy')}
        options={SORT_ORDERS.map(value => ({
          value,
          label: t(`skins.filters.${value}`),
        }))}
        value={filters.sortOrder}
        onChange={sortOrder => onChange({ ...filters, sortOrder })}
      />
      <ChipGroup
        title={t('skins.filters.rarity')}
        options={RARITIES.map(value => ({
          value,
          label: t(`common.rarities.${value}`),
          icon: getRarityIcon(value),
        }))}
        values={filters.rarities}
        onChange={rarities => onChange({ ...filters, rarities })}
      />
      <ChipGroup
        title={t('skins.filters.weapon')}
        options={sortByName(weapons).map(weapon => ({
          value: weapon.id,
          label: weapon.name,
        }))}
        values={filters.weaponIds}
        onChange={weaponIds => onChange({ ...filters, weaponIds })}
      />
    </ScrollContent>
  );
};
