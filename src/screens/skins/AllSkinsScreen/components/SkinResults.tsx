import { useInventory } from '../../../../modules/inventory/hooks';
import type { SkinListing } from '../../../../modules/skins/types';
import { ItemGrid } from '../../../shared/itemGrid/ItemGrid';
import { NoMatches } from '../../../shared/itemGrid/NoMatches';
import { SkinFilterBar } from '../../../shared/itemGrid/SkinFilterBar';
import { useItemSearch } from '../../../shared/itemGrid/useItemSearch';
import { useSkinFilters } from '../../../shared/itemGrid/useSkinFilters';

interface SkinResultsProps {
  skins: readonly SkinListing[];
  query: string;
  onClearQuery(): void;
}

export const SkinResults = ({
  skins,
  query,
  onClearQuery,
}: SkinResultsProps) => {
  const inventory = useInventory();
  const { filters, filteredSkins, setFilters, clearFilters } =
    useSkinFilters(skins);
  const results = useItemSearch(filteredSkins, query);

  const resetSearch = () => {
    onClearQuery();
    clearFilters();
  };

  return (
    <ItemGrid
      hasOwnedMarks
      items={results}
      query={query}
      onRefresh={inventory.reload}
      header={
        <SkinFilterBar
          skinCount={results.length}
          filters={filters}
          hasOwnershipFilter={inventory.data !== undefined}
          onChange={setFilters}
        />
      }
      empty={<NoMatches onReset={resetSearch} />}
    />
  );
};
