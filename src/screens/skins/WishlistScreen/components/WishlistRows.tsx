import { ScrollList } from '../../../../components/ScrollList';
import { useSkinSightings } from '../../../../modules/history/hooks';
import type { WishlistEntry } from '../../../../modules/wishlist/types';
import { WishlistRow } from './WishlistRow';

interface WishlistRowsProps {
  entries: WishlistEntry[];
  onRefresh(): Promise<unknown>;
}

export const WishlistRows = ({ entries, onRefresh }: WishlistRowsProps) => {
  const sightings = useSkinSightings('all').data;

  return (
    <ScrollList
      data={entries}
      keyExtractor={entry => entry.item.skinId}
      renderItem={({ item }) => (
        <WishlistRow entry={item} sightings={sightings} />
      )}
      onRefresh={onRefresh}
    />
  );
};
