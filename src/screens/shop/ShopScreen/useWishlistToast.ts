import Star from 'lucide-react-native/icons/star';
import { useEffect } from 'react';
import { showToast } from '../../../components/toast';
import { useIsForeground } from '../../../hooks/useIsForeground';
import { i18n } from '../../../i18n';
import { describeHits } from '../../../modules/shop/describeHits';
import type { ShopContent, SkinListing } from '../../../modules/shop/types';
import { takeNewWishlistHits } from '../../../modules/shop/wishlistHits';
import { useScope } from '../../../services/account/context';
import { ignoreError } from '../../../utils/promises';

const showHitsToast = (hits: SkinListing[]) => {
  const text = describeHits(hits, i18n.t);
  if (text) {
    showToast({ icon: Star, ...text });
  }
};

/** A shop that arrives in the background keeps its toast until the player returns. */
export const useWishlistToast = (shop: ShopContent | undefined) => {
  const scope = useScope();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (shop && isForeground) {
      takeNewWishlistHits(scope).then(showHitsToast, ignoreError);
    }
  }, [scope, shop, isForeground]);
};
