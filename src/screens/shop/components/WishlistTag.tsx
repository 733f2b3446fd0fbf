import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Tag } from '../../../components/Tag';

export const WishlistTag = ({ style }: { style?: StyleProp<ViewStyle> }) => {
  const { t } = useTranslation();
  return <Tag variant="gradient" label={t('shop.onWishlist')} style={style} />;
};
