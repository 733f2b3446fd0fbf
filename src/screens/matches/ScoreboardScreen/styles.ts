import { StyleSheet } from 'react-native';
import type { Match } from '../../../modules/matches/types';
import { spacing } from '../../../theme';

export const PLAYER_ROW_HEIGHT = 52;

/** Keeps the column titles above the figures of each row. */
export const columnStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: 14,
  },
  name: { flex: 1 },
  combatScore: { minWidth: 40 },
  totalScore: { minWidth: 60 },
});

export const getScoreColumnStyle = ({ isRoundBased }: Match) =>
  isRoundBased ? columnStyles.combatScore : columnStyles.totalScore;
