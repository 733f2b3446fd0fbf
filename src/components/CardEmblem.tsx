import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';
import type { Rarity } from '../config/rarities';
import { fixedColors, getRarityColors, mixColors, useTheme } from '../theme';
import { Icon } from './Icon';
import { getRarityIcon } from './RarityIcon';
import { Rings } from './Rings';

const EMBLEM_SIZE = 110;
const RING_DIAMETERS = [92, 124, 162, 202];
const CROSSHAIR_PATH = 'M55 2v14M55 94v14M2 55h14M94 55h14';

/** The rarity coin inside a crosshair and rings, on the back of a card. */
export const CardEmblem = ({ rarity }: { rarity: Rarity | null }) => {
  const gradientId = useId();
  const { fill } = getRarityColors(useTheme(), rarity);
  const highlight = mixColors(fill, fixedColors.white, 0.5);

  return (
    <View aria-hidden style={styles.emblem}>
      <Rings diameters={RING_DIAMETERS} color={fill} strength={0.4} />
      <Svg width={EMBLEM_SIZE} height={EMBLEM_SIZE} style={styles.coin}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={highlight} />
            <Stop offset={0.6} stopColor={fill} />
          </LinearGradient>
        </Defs>
        <Path
          d={CROSSHAIR_PATH}
          stroke={fill}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Circle
          cx={55}
          cy={55}
          r={30.5}
          fill={`url(#${gradientId})`}
          stroke={highlight}
        />
      </Svg>
      <Icon
        icon={getRarityIcon(rarity)}
        size={30}
        color="ink"
        fillOpacity={0.16}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  coin: { position: 'absolute' },
});
