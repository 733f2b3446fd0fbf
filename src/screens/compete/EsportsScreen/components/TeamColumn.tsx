import Shield from 'lucide-react-native/icons/shield';
import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { Glow } from '../../../../components/Glow';
import { Icon } from '../../../../components/Icon';
import { Picture } from '../../../../components/Picture';
import { Text } from '../../../../components/Text';
import type { EsportsSide } from '../../../../modules/esports/types';
import {
  createThemedStyles,
  DarkThemeProvider,
  radii,
  useTheme,
} from '../../../../theme';

interface TeamColumnProps {
  side: EsportsSide;
  name: string;
  hasLost: boolean;
}

export const TeamColumn = ({ side, name, hasLost }: TeamColumnProps) => {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.column}>
      {side.isWinner && (
        <Glow color={colors.win} strength={0.22} style={styles.glow} />
      )}
      <View style={styles.logoFrame}>
        <DarkThemeProvider>
          <Picture
            uri={side.team?.logoUrl ?? null}
            placeholderIcon={Shield}
            style={styles.logo}
          />
        </DarkThemeProvider>
        {side.isWinner && (
          <View style={styles.winnerBadge}>
            <Icon icon={Trophy} size={11} color="surface" />
          </View>
        )}
      </View>
      <Text
        variant="labelSmall"
        color={hasLost ? 'text2' : 'text'}
        align="center"
      >
        {name}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1, alignItems: 'center', gap: 6 },
  glow: { inset: -56 },
  // Dark in every theme, because many logos are white on transparent.
  logoFrame: {
    padding: 7,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.teamLogoBacking,
  },
  logo: { width: 34, height: 34 },
  winnerBadge: {
    position: 'absolute',
    top: -5,
    right: -7,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.win,
  },
}));
