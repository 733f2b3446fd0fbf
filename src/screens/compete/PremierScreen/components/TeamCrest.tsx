import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { Text } from '../../../../components/Text';
import { useTheme } from '../../../../theme';
import { selectAccent } from './selectAccent';

interface TeamCrestProps {
  tag: string;
  /** The player's own crest is large and has the theme's accent. */
  isOwnTeam?: boolean;
}

const SHIELD_PATH = 'M50 3l42 13v33c0 24-17 39-42 48C25 88 8 73 8 49V16z';
const HIGHLIGHT_PATH = 'M50 3v94C25 88 8 73 8 49V16z';
const INNER_PATH = 'M50 10l35 11v28c0 20-14 32-35 40-21-8-35-20-35-40V21z';

export const TeamCrest = ({ tag, isOwnTeam }: TeamCrestProps) => {
  const theme = useTheme();
  const gradientId = useId();
  const accent = isOwnTeam ? theme.accent : selectAccent(tag);

  return (
    <View
      aria-hidden
      style={[styles.crest, isOwnTeam ? styles.large : styles.small]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={accent.to} />
            <Stop offset={1} stopColor={accent.from} />
          </LinearGradient>
        </Defs>
        <Path
          d={SHIELD_PATH}
          fill={`url(#${gradientId})`}
          stroke={accent.glow}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d={HIGHLIGHT_PATH} fill={accent.glow} fillOpacity={0.12} />
        <Path
          d={INNER_PATH}
          fill="none"
          stroke={accent.onAccent}
          strokeOpacity={0.3}
        />
      </Svg>
      <Text
        variant={isOwnTeam ? 'h3' : 'tag'}
        tint={accent.onAccent}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={styles.tag}
      >
        {tag}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  crest: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  large: { width: '100%' },
  small: { width: 52 },
  tag: { maxWidth: '76%', marginBottom: '6%' },
});
