import Type from 'lucide-react-native/icons/type';
import type { StyleProp, ViewStyle } from 'react-native';
import { Picture } from '../../../components/Picture';
import type { ShopItem } from '../../../modules/shop/types';

interface ItemPictureProps {
  item: ShopItem;
  style: StyleProp<ViewStyle>;
}

/** A title has no picture, so it gets a glyph. */
export const ItemPicture = ({ item, style }: ItemPictureProps) => (
  <Picture
    uri={item.imageUrl}
    placeholderIcon={item.kind === 'title' ? Type : undefined}
    style={style}
  />
);
