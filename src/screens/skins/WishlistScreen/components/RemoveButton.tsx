import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { showFailureToast, showToast } from '../../../../components/toast';
import {
  addWishlistItems,
  removeWishlistItem,
} from '../../../../modules/wishlist/edits';
import type { WishlistItem } from '../../../../modules/wishlist/types';
import { useScope } from '../../../../services/account/context';

interface RemoveButtonProps {
  item: WishlistItem;
  name: string;
  style: StyleProp<ViewStyle>;
}

export const RemoveButton = ({ item, name, style }: RemoveButtonProps) => {
  const { t } = useTranslation();
  const scope = useScope();

  const removeItem = async () => {
    await removeWishlistItem(scope, item.skinId);
    showToast({
      icon: StarOff,
      message: t('skins.wishlist.removed', { name }),
      action: {
        label: t('common.undo'),
        onPress: () => addWishlistItems(scope, [item]).catch(showFailureToast),
      },
    });
  };

  return (
    <IconButton
      isFilled
      variant="plain"
      icon={Star}
      color="accent"
      label={t('skins.wishlist.remove', { name })}
      onPress={() => removeItem().catch(showFailureToast)}
      style={style}
    />
  );
};
