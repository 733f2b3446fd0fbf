import { useState } from 'react';
import { ResourceView } from '../../../../components/ResourceView';
import { useCategoryItems } from '../../../../modules/collection/hooks';
import type {
  Collection,
  CollectionKind,
} from '../../../../modules/collection/types';
import { ItemGrid, ItemGridSkeleton } from '../../../shared/itemGrid/ItemGrid';
import { NoMatches } from '../../../shared/itemGrid/NoMatches';
import { SkinFilterBar } from '../../../shared/itemGrid/SkinFilterBar';
import { useItemSearch } from '../../../shared/itemGrid/useItemSearch';
import { useSkinFilters } from '../../../shared/itemGrid/useSkinFilters';
import { CategoryChips } from './CategoryChips';
import { CollectionValue } from './CollectionValue';
import { EmptyCategory } from './EmptyCategory';

interface CollectionGridProps {
  collection: Collection;
  /** Null while the search field is hidden. */
  query: string | null;
  onCloseSearch(): void;
  onRefresh(): Promise<unknown>;
}

export const CollectionGrid = ({
  collection,
  query,
  onCloseSearch,
  onRefresh,
}: CollectionGridProps) => {
  const { skins, countsByKind } = collection;
  const [kind, setKind] = useState<CollectionKind>('skin');
  const { filters, filteredSkins, setFilters, clearFilters } =
    useSkinFilters(skins);
  const items = useCategoryItems(kind, filteredSkins);
  const results = useItemSearch(items.data ?? [], query);
  const hasItems = countsByKind[kind] > 0;

  const resetSearch = () => {
    onCloseSearch();
    clearFilters();
  };

  return (
    <ItemGrid
      items={results}
      query={query}
      onRefresh={onRefresh}
      header={
        <>
          {query === null && <CollectionValue collection={collection} />}
          <CategoryChips
            countsByKind={countsByKind}
            value={kind}
            onChange={setKind}
          />
          {kind === 'skin' && hasItems && (
            <SkinFilterBar
              skinCount={results.length}
              filters={filters}
              onChange={setFilters}
            />
          )}
        </>
      }
      empty={
        hasItems ? (
          <ResourceView resource={items} skeleton={<ItemGridSkeleton />}>
            {() => <NoMatches onReset={resetSearch} />}
          </ResourceView>
        ) : (
          <EmptyCategory kind={kind} />
        )
      }
    />
  );
};
