import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../i18n/format';
import type { LeaderboardEntry } from '../../../../modules/leaderboard/types';
import { useTierName } from '../../../../modules/rank/hooks';
import { useScope } from '../../../../services/account/context';
import { createThemedStyles, radii, spacing } from '../../../../theme';
import { joinAccessibleName } from '../../../shared/matches/useMatchLabels';
import { OwnRowFill } from '../../../shared/OwnRowFill';
import { PlayerNameLine } from '../../../shared/PlayerNameLine';
import { RankBadge } from '../../../shared/rank/RankBadge';

const PODIUM_SIZE = 3;

export const EntryRow = memo(({ entry }: { entry: LeaderboardEntry }) => {
  const { position, player, tier, rr, winCount } = entry;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const tierName = useTierName(tier);
  const isSelf = player?.puuid === useScope().accountId;
  const isOnPodium = position <= PODIUM_SIZE;

  const name = player?.gameName ?? t('common.hidden');
  const rating = t('common.rr', { rr: formatNumber(rr) });
  const tag = player && `#${player.tag}`;
  const wins = t('rank.leaderboard.wins', { count: winCount });
  const label = joinAccessibleName(
    formatNumber(position),
    name,
    isSelf && t('common.you'),
    tag,
    wins,
    tierName,
    rating,
  );

  return (
    <Card
      accessible
      role="group"
      aria-label={label}
      style={[styles.row, isSelf && styles.ownRow]}
    >
      {isSelf && <OwnRowFill />}
      <Text
        variant={isOnPodium ? 'h2' : 'label'}
        color={isOnPodium ? 'gold' : 'text2'}
        align="center"
        isTabular
        style={styles.position}
      >
        {formatNumber(position)}
      </Text>
      <RankBadge tier={tier} size={36} />
      <View style={styles.text}>
        <PlayerNameLine name={name} isSelf={isSelf} isHidden={!player} />
        {tag !== null && (
          <Text variant="caption" color="text2">
            {tag}
          </Text>
        )}
      </View>
      <View style={styles.figures}>
        <Text variant="label" isTabular>
          {rating}
        </Text>
        <Text variant="caption" color="text2">
          {wins}
        </Text>
      </View>
    </Card>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
    borderRadius: radii.tile,
  },
  ownRow: { borderColor: colors.accent },
  position: { minWidth: 32 },
  text: { flex: 1 },
  figures: { alignItems: 'flex-end' },
}));
