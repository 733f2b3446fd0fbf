import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import rifleImage from '../../../../assets/images/welcome-rifle.png';
import { CardBack } from '../../../../components/CardBack';
import { CardFrame } from '../../../../components/CardFrame';
import { Glow } from '../../../../components/Glow';
import { RarityTag } from '../../../../components/RarityTag';
import { Rings } from '../../../../components/Rings';
import { Text } from '../../../../components/Text';
import { getRarityColors, spacing, useTheme } from '../../../../theme';

const FAN_SIZE = { width: 390, height: 310 };
const MAX_WINDOW_HEIGHT_SHARE = 0.37;

const BACK_CARDS = [
  { rarity: 'select', x: -112, y: -42, degrees: -34 },
  { rarity: 'ultra', x: 112, y: -42, degrees: 34 },
  { rarity: 'deluxe', x: -48, y: -84, degrees: -12 },
  { rarity: 'exclusive', x: 48, y: -84, degrees: 12 },
] as const;

export const CardFan = () => {
  const { t } = useTranslation();
  const theme = useTheme();
  const window = useWindowDimensions();
  const scale = Math.min(
    1,
    window.width / FAN_SIZE.width,
    (window.height * MAX_WINDOW_HEIGHT_SHARE) / FAN_SIZE.height,
  );

  return (
    <View
      aria-hidden
      style={[styles.area, { minHeight: FAN_SIZE.height * scale }]}
    >
      <View style={[styles.fan, { transform: [{ scale }] }]}>
        <Rings diameters={[260, 340]} color={theme.colors.accent} />
        {BACK_CARDS.map(({ rarity, x, y, degrees }) => (
          <CardBack
            key={rarity}
            rarity={rarity}
            hasLabel={false}
            style={[
              styles.backCard,
              {
                transform: [
                  { translateX: x },
                  { translateY: y },
                  { rotate: `${degrees}deg` },
                  { scale: 0.56 },
                ],
              },
            ]}
          />
        ))}
        <CardFrame rarity="premium" style={styles.frontCard}>
          <Glow color={getRarityColors(theme, 'premium').glow} strength={0.5} />
          <View style={styles.frontContent}>
            <RarityTag rarity="premium" variant="plain" />
            <Image
              source={rifleImage}
              resizeMode="contain"
              style={styles.rifle}
            />
            <Text variant="title">{t('signIn.sampleSkin')}</Text>
          </View>
        </CardFrame>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  fan: {
    ...FAN_SIZE,
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  backCard: { position: 'absolute', width: 160, height: 192 },
  frontCard: { position: 'absolute', bottom: 0, width: 188, height: 206 },
  frontContent: {
    flex: 1,
    justifyContent: 'space-between',
    padding: spacing.md,
  },
  rifle: {
    alignSelf: 'center',
    width: 176,
    height: 66,
    transform: [{ rotate: '-16deg' }],
  },
});
