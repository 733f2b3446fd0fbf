import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../../components/Avatar';
import { Text } from '../../../../components/Text';
import type { Match, MatchPlayer } from '../../../../modules/matches/types';
import { spacing } from '../../../../theme';
import { OwnRowFill } from '../../../shared/OwnRowFill';
import { PlayerNameLine } from '../../../shared/PlayerNameLine';
import {
  columnStyles,
  getScoreColumnStyle,
  PLAYER_ROW_HEIGHT,
} from '../styles';
import { usePlayerLabels } from '../usePlayerLabels';
import { MedalTag } from './MedalTag';
import { PartyDot } from './PartyDot';

interface PlayerRowProps {
  match: Match;
  player: MatchPlayer;
  position?: number;
}

export const PlayerRow = ({ match, player, position }: PlayerRowProps) => {
  const row = usePlayerLabels(match, player, position);

  return (
    <View
      accessible
      role="listitem"
      aria-label={row.accessibleName}
      style={[columnStyles.row, styles.row]}
    >
      {row.isOwn && <OwnRowFill />}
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
        <PlayerNameLine
          name={row.name}
          isHidden={row.isHidden}
          isSelf={false}
        />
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
      <View style={[getScoreColumnStyle(match), styles.figures]}>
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
  medals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  figures: { alignItems: 'flex-end' },
});
