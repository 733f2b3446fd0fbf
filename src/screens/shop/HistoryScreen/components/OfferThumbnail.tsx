import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradientFill } from '../../../../components/GradientFill';
import { OverArt } from '../../../../components/OverArt';
import { Picture } from '../../../../components/Picture';
import { RarityIcon } from '../../../../components/RarityIcon';
import { Rings } from '../../../../components/Rings';
import { Touchable } from '../../../../components/Touchable';
import { useRarityName } from '../../../../components/useRarityName';
import type { Offer } from '../../../../modules/shop/types';
import {
  applyAlpha,
  fixedColors,
  getRarityColors,
  useTheme,
} from '../../../../theme';
import { describeOffer, type SkinTable } from '../describeOffer';

interface OfferThumbnailProps {
  offer: Offer;
  isFaceDown: boolean;
  skins: SkinTable;
}

const RING_DIAMETERS = [40, 60, 84];

export const OfferThumbnail = ({
  offer,
  isFaceDown,
  skins,
}: OfferThumbnailProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, rarity, imageUrl } = describeOffer(offer, skins, t);
  const rarityName = useRarityName(rarity);
  const { deep, fill, glow } = getRarityColors(useTheme(), rarity);

  if (isFaceDown) {
    return (
      <View
        accessible
        role="img"
        aria-label={t('history.faceDown', { rarity: rarityName })}
        style={styles.thumbnail}
      >
        <GradientFill
          direction="diagonal"
          colors={[deep, fixedColors.cardBackEnd]}
        />
        <Rings diameters={RING_DIAMETERS} color={fill} strength={0.45} />
        <OverArt>
          <RarityIcon rarity={rarity} size={20} />
        </OverArt>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={`${name}, ${rarityName}`}
      onPress={() =>
        navigation.navigate('SkinDetail', { skinId: offer.skinLevelId })
      }
      style={styles.thumbnail}
    >
      <GradientFill
        direction="vertical"
        colors={[applyAlpha(glow, 0.36), applyAlpha(glow, 0.1)]}
      />
      <Picture uri={imageUrl} style={styles.picture} />
      <View style={styles.rarity}>
        <RarityIcon rarity={rarity} size={12} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    flex: 1,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
    overflow: 'hidden',
  },
  picture: { width: '92%', height: 40, transform: [{ rotate: '-16deg' }] },
  rarity: { position: 'absolute', right: 6, bottom: 6 },
});
