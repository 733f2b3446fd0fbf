import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../../components/Avatar';
import { GradientFill } from '../../../../components/GradientFill';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import type { Match, MatchPlayer } from '../../../../modules/matches/types';
import { applyAlpha, spacing, useTheme } from '../../../../theme';
import { columnStyles, PLAYER_ROW_HEIGHT } from '../styles';
import { usePlayerLabels } from '../usePlayerLabels';
import { MedalTag } from './MedalTag';
import { PartyDot } from './PartyDot';

interface PlayerRowProps {
  match: Match;
  player: MatchPlayer;
  position?: number;
}

export const PlayerRow = ({ match, player, position }: PlayerRowProps) => {
  const { accent, isDark } = useTheme();
  const row = usePlayerLabels(match, player, position);

  return (
    <View
      accessible
      role="listitem"
      aria-label={row.accessibleName}
      style={[columnStyles.row, styles.row]}
    >
      {row.isOwn && (
        <GradientFill
          direction="horizontal"
          colors={[isDark ? 0.26 : 0.12, 0.04].map(alpha =>
            applyAlpha(accent.from, alpha),
          )}
        />
      )}
      {position !== undefined && (
        <Text
          variant="label"
          color="text2"
          align="center"
          style={styles.position}
        >
          {position}
        </Text>
      )}
      <View>
        <Avatar uri={row.agentImageUrl} size={38} shape="rounded" />
        {player.partyIndex !== undefined && (
          <PartyDot partyIndex={player.partyIndex} />
        )}
      </View>
      <View style={columnStyles.name}>
        <View style={styles.nameLine}>
          {row.isHidden && <Icon icon={EyeOff} size={14} color="text2" />}
          <Text
            variant="label"
            color={row.isHidden ? 'text2' : 'text'}
            style={columnStyles.name}
          >
            {row.name}
          </Text>
        </View>
        <View style={styles.medals}>
          {player.medals.map(medal => (
            <MedalTag key={medal} medal={medal} />
          ))}
        </View>
      </View>
      <View style={styles.figures}>
        <Text variant="bodySmall" color="text2" isTabular>
          {row.kda}
        </Text>
        {row.headshots && (
          <Text variant="tag" color="text3">
            {row.headshots}
          </Text>
        )}
      </View>
      <View style={[columnStyles.score, styles.figures]}>
        <Text variant="title" isTabular>
          {row.score}
        </Text>
        {row.performanceScore && (
          <Text variant="tag" color="text3">
            {row.performanceScore}
          </Text>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: PLAYER_ROW_HEIGHT,
    paddingLeft: spacing.gutter,
    paddingVertical: 5,
  },
  position: { minWidth: 18 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  medals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  figures: { alignItems: 'flex-end' },
});
