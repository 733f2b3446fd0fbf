import { useId } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { accents, fixedColors } from '../theme';

const FRONT_CARD = { x: -34, y: -46, width: 68, height: 92, rx: 18 };
const SPARK_RAY_PATH = 'M0-25Q2-13 6.5-9.5L0-6-6.5-9.5Q-2-13 0-25z';
const SPARK_RAY_ANGLES = [0, 90, 180, 270];

/** Violet in every accent. */
export const Logo = ({ size = 44 }: { size?: number }) => {
  const cardGradientId = useId();
  const sheenGradientId = useId();
  const { white, logoBackCard } = fixedColors;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Defs>
          <LinearGradient id={cardGradientId} x1="1" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={accents.violet.glow} />
            <Stop offset={1} stopColor={accents.violet.from} />
          </LinearGradient>
          <LinearGradient id={sheenGradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={white} stopOpacity={0.35} />
            <Stop offset={0.35} stopColor={white} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect
          x={17}
          y={20}
          width={62}
          height={82}
          rx={17}
          fill={logoBackCard}
          opacity={0.55}
          transform="rotate(-14 48 61)"
        />
        <G transform="translate(69 60) rotate(9)">
          <Rect {...FRONT_CARD} fill={`url(#${cardGradientId})`} />
          <Rect {...FRONT_CARD} fill={`url(#${sheenGradientId})`} />
          <G fill={white} stroke={white} strokeLinejoin="round">
            {SPARK_RAY_ANGLES.map(angle => (
              <Path
                key={angle}
                d={SPARK_RAY_PATH}
                transform={`rotate(${angle})`}
              />
            ))}
            <Circle r={2.4} />
          </G>
        </G>
      </Svg>
    </View>
  );
};
