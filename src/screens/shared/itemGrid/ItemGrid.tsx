import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { ScrollList } from '../../../components/ScrollList';
import { SkeletonGrid } from '../../../components/SkeletonGrid';
import { useHasShortLines } from '../../../components/useHasShortLines';
import type { ItemListing } from '../../../modules/collection/types';
import { radii, spacing } from '../../../theme';
import { AccessoryTile } from './AccessoryTile';
import { SkinTile } from './SkinTile';
import { TitleTile } from './TitleTile';

interface ItemGridProps {
  items: readonly ItemListing[];
  /** The grid scrolls to the top whenever it changes. */
  query: string | null;
  hasOwnedMarks?: boolean;
  header: ReactNode;
  empty: ReactNode;
  onRefresh(): Promise<unknown>;
}

const useColumnCount = () => (useHasShortLines() ? 2 : 3);

const getItemKey = (item: ItemListing) => item.id;
const getItemType = (item: ItemListing) => item.kind;

export const ItemGrid = ({
  items,
  query,
  hasOwnedMarks = false,
  ...listProps
}: ItemGridProps) => {
  const listRef = useRef<FlashListRef<ItemListing>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  const renderItem = useCallback<ListRenderItem<ItemListing>>(
    ({ item }) => {
      switch (item.kind) {
        case 'skin':
          return (
            <SkinTile
              skin={item}
              hasOwnedMark={hasOwnedMarks && item.isOwned}
            />
          );
        case 'title':
          return <TitleTile name={item.name} />;
        default:
          return <AccessoryTile accessory={item} />;
      }
    },
    [hasOwnedMarks],
  );
  const columnCount = useColumnCount();

  return (
    <ScrollList
      {...listProps}
      ref={listRef}
      data={items}
      numColumns={columnCount}
      onScrollBeginDrag={Keyboard.dismiss}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
    />
  );
};

export const ItemGridSkeleton = () => (
  <SkeletonGrid
    rowCount={5}
    columnCount={useColumnCount()}
    height={116}
    radius={radii.tile}
    gap={spacing.sm}
  />
);
