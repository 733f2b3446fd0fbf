import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../../components/Avatar';
import { Text } from '../../../../components/Text';
import { useHasLargeText } from '../../../../components/useHasLargeText';
import { useHasShortLines } from '../../../../components/useHasShortLines';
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

const AVATAR_SIZE = 38;

export const PlayerRow = ({ match, player, position }: PlayerRowProps) => {
  const row = usePlayerLabels(match, player, position);
  const hasLargeText = useHasLargeText();
  const hasShortLines = useHasShortLines();
  const maxInlineMedalCount = match.isRoundBased ? 2 : 1;
  const hasMedalLine =
    player.medals.length > (hasShortLines ? 0 : maxInlineMedalCount);
  const medalTags = player.medals.map(medal => (
    <MedalTag key={medal} medal={medal} />
  ));
  const kdaFigures = (
    <View style={!hasLargeText && styles.figures}>
      <Text variant="bodySmall" color="text2" isTabular>
        {row.kda}
      </Text>
      {row.headshots && (
        <Text variant="tag" color="text3">
          {row.headshots}
        </Text>
      )}
    </View>
  );

  return (
    <View
      accessible
      role="listitem"
      aria-label={row.accessibleName}
      style={styles.row}
    >
      {row.isOwn && <OwnRowFill />}
      <View style={columnStyles.row}>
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
          <Avatar uri={row.agentImageUrl} size={AVATAR_SIZE} shape="rounded" />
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
          {hasLargeText && kdaFigures}
          {!hasMedalLine && <View style={styles.medals}>{medalTags}</View>}
        </View>
        {!hasLargeText && kdaFigures}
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
      {hasMedalLine && (
        <View style={[styles.medals, styles.medalLine]}>{medalTags}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: PLAYER_ROW_HEIGHT,
    justifyContent: 'center',
    paddingLeft: spacing.gutter,
    paddingVertical: 5,
  },
  position: { minWidth: 18 },
  medals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  medalLine: {
    marginLeft: AVATAR_SIZE + spacing.sm,
    marginRight: spacing.sm,
    paddingVertical: 2,
  },
  figures: { alignItems: 'flex-end' },
});
