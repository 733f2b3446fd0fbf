import { useIsOwned } from '../../../modules/inventory/hooks';
import { OwnedTag } from '../../shared/OwnedTag';

/** Empty unless the item is owned. An inventory update re-renders only this part of a card. */
export const OwnershipTag = ({ itemId }: { itemId: string }) =>
  useIsOwned(itemId) && <OwnedTag />;
