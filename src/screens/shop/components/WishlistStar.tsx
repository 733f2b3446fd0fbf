import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { showFailureToast } from '../../../components/toast';
import {
  useIsWishlisted,
  useToggleWishlisted,
} from '../../../modules/wishlist/hooks';

interface WishlistStarProps {
  skinId: string;
  name: string;
  style?: StyleProp<ViewStyle>;
}

export const WishlistStar = ({ skinId, name, style }: WishlistStarProps) => {
  const { t } = useTranslation();
  const isWishlisted = useIsWishlisted(skinId);
  const toggleWishlisted = useToggleWishlisted();

  return (
    <IconButton
      variant="plain"
      icon={Star}
      label={t(isWishlisted ? 'skins.wishlist.remove' : 'shop.addToWishlist', {
        name,
      })}
      color={isWishlisted ? 'accent' : 'text2'}
      isFilled={isWishlisted}
      onPress={() => toggleWishlisted(skinId).catch(showFailureToast)}
      style={style}
    />
  );
};
