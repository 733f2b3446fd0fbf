import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../../components/Card';
import { GradientFill } from '../../../../components/GradientFill';
import { OverArt } from '../../../../components/OverArt';
import { Rings } from '../../../../components/Rings';
import { useFormatter } from '../../../../i18n/format';
import type { EsportsMatch } from '../../../../modules/esports/types';
import { spacing, useTheme } from '../../../../theme';
import { MatchStatus } from './MatchStatus';
import { TeamColumn } from './TeamColumn';

const RING_DIAMETERS = [132, 176, 224];

export const MatchCard = memo(({ match }: { match: EsportsMatch }) => {
  const { state, sides, startsAt, leagueName, stageName } = match;
  const [first, second] = sides;
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { accent, colors } = useTheme();
  const isLive = state === 'live';
  const timeOrScore =
    state === 'upcoming'
      ? formatTime(startsAt)
      : `${first.mapWinCount}–${second.mapWinCount}`;
  const undecidedName = t('compete.esports.undecided');
  const firstName = first.team?.name ?? undecidedName;
  const secondName = second.team?.name ?? undecidedName;
  const label = [
    isLive && t('compete.esports.live'),
    t('compete.esports.versus', { first: firstName, second: secondName }),
    timeOrScore,
    leagueName,
    stageName,
  ]
    .filter(Boolean)
    .join(', ');

  const card = (
    <Card
      accessible
      role="group"
      aria-label={label}
      style={[styles.card, isLive && styles.liveCard]}
    >
      {isLive && (
        <>
          <GradientFill
            direction="horizontal"
            colors={[accent.textOnLight, colors.heroEnd]}
          />
          <Rings
            diameters={RING_DIAMETERS}
            color={colors.white}
            strength={0.16}
          />
        </>
      )}
      <TeamColumn side={first} name={firstName} hasLost={second.isWinner} />
      <MatchStatus match={match} timeOrScore={timeOrScore} />
      <TeamColumn side={second} name={secondName} hasLost={first.isWinner} />
    </Card>
  );

  return isLive ? <OverArt>{card}</OverArt> : card;
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.gutter,
  },
  liveCard: { paddingVertical: spacing.md },
});
