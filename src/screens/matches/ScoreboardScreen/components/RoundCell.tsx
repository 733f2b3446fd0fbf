import Bomb from 'lucide-react-native/icons/bomb';
import Scissors from 'lucide-react-native/icons/scissors';
import Skull from 'lucide-react-native/icons/skull';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import type { Match, MatchPlayer } from '../../../../modules/matches/types';
import { applyAlpha, createThemedStyles } from '../../../../theme';
import { joinAccessibleName } from '../../../shared/matches/useMatchLabels';
import { MEDAL_ICONS } from './MedalTag';

interface RoundCellProps {
  round: Match['rounds'][number];
  roundIndex: number;
  /** Whose result and medals the cell shows. */
  player: MatchPlayer;
}

export const ENDING_ICONS = {
  elimination: Skull,
  detonation: Bomb,
  defusal: Scissors,
  timeout: Timer,
};

const ICON_COLORS = { won: 'surface', lost: 'loss' } as const;

export const RoundCell = ({ round, roundIndex, player }: RoundCellProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const number = roundIndex + 1;
  const result = round.winnerId === player.teamId ? 'won' : 'lost';
  const medal = (['ace', 'clutch'] as const).find(name =>
    player[`${name}Rounds`].includes(roundIndex),
  );

  return (
    <View
      accessible
      role="listitem"
      aria-label={joinAccessibleName(
        t(`matches.rounds.${result}`, { number }),
        t(`matches.rounds.endings.${round.ending}`),
        medal && t(`matches.medals.${medal}`),
      )}
      style={styles.cell}
    >
      <View style={[styles.mark, styles[result], medal && styles.medal]}>
        <Icon
          icon={medal ? MEDAL_ICONS[medal] : ENDING_ICONS[round.ending]}
          size={13}
          color={medal ? 'ink' : ICON_COLORS[result]}
        />
      </View>
      <Text variant="tag" color="text3" align="center" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  // Just under a twelfth, so that each half of a standard match fills one line.
  cell: { width: '8.3%', paddingHorizontal: 1.5, gap: 2 },
  mark: {
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  won: { backgroundColor: colors.win },
  lost: { borderWidth: 1, borderColor: applyAlpha(colors.loss, 0.5) },
  medal: { backgroundColor: colors.goldFill },
}));
