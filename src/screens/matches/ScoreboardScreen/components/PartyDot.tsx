import { View } from 'react-native';
import { Text } from '../../../../components/Text';
import { createThemedStyles, partyColors, radii } from '../../../../theme';

const COLORS = Object.values(partyColors);

export const getPartyLetter = (partyIndex: number) =>
  String.fromCharCode('A'.charCodeAt(0) + partyIndex);

/** Overlays the corner of an avatar. Colors repeat in modes with more than ten players; letters do not. */
export const PartyDot = ({ partyIndex }: { partyIndex: number }) => {
  const styles = useStyles();
  const backgroundColor = COLORS[partyIndex % COLORS.length];

  return (
    <View style={[styles.dot, { backgroundColor }]}>
      <Text variant="tag" color="ink" allowFontScaling={false}>
        {getPartyLetter(partyIndex)}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  dot: {
    position: 'absolute',
    left: -6,
    bottom: -4,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
