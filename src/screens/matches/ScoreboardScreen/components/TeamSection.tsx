import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../../../components/RowGroup';
import { Skeleton } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { useHasLargeText } from '../../../../components/useHasLargeText';
import type {
  Match,
  ScoreboardSection,
} from '../../../../modules/matches/types';
import { spacing, type ColorToken } from '../../../../theme';
import {
  columnStyles,
  getScoreColumnStyle,
  PLAYER_ROW_HEIGHT,
} from '../styles';
import { PlayerRow } from './PlayerRow';

interface TeamSectionProps {
  match: Match;
  section: ScoreboardSection;
}

const TITLE_COLORS: Partial<Record<ScoreboardSection['kind'], ColorToken>> = {
  own: 'win',
  opposing: 'loss',
};

export const TeamSection = ({ match, section }: TeamSectionProps) => {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const title = t(`matches.scoreboard.sections.${section.kind}`);

  return (
    <View style={styles.section}>
      <View style={[columnStyles.row, styles.titles]}>
        <Text
          role="heading"
          variant="title"
          color={TITLE_COLORS[section.kind]}
          style={columnStyles.name}
        >
          {title}
        </Text>
        {!hasLargeText && (
          <Text aria-hidden variant="caption" color="text2">
            {t('matches.kda')}
          </Text>
        )}
        <Text
          aria-hidden
          variant="caption"
          color="text2"
          align="right"
          style={getScoreColumnStyle(match)}
        >
          {t(match.isRoundBased ? 'matches.acs' : 'matches.score')}
        </Text>
      </View>
      <RowGroup role="list" aria-label={title}>
        {section.rows.map(row => (
          <PlayerRow key={row.player.puuid} match={match} {...row} />
        ))}
      </RowGroup>
    </View>
  );
};

export const TeamSkeleton = () => (
  <View style={styles.section}>
    <Skeleton width={96} height={22} />
    <Skeleton height={5 * PLAYER_ROW_HEIGHT} />
  </View>
);

const styles = StyleSheet.create({
  section: { gap: 6 },
  titles: { paddingLeft: spacing.xs },
});
