import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../../components/Avatar';
import { Icon } from '../../../../components/Icon';
import { Skeleton } from '../../../../components/Skeleton';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import type { RosterPlayer } from '../../../../modules/lobby/types';
import { spacing } from '../../../../theme';
import { OwnRowFill } from '../../../shared/OwnRowFill';
import { PlayerNameLine } from '../../../shared/PlayerNameLine';
import { usePlayerLabels } from '../../hooks/usePlayerLabels';
import { PlayerRank } from './PlayerRank';

export const PlayerRow = ({ player }: { player: RosterPlayer }) => {
  const { puuid, isSelf, isHidden, tier } = player;
  const navigation = useNavigation();
  const { agent, title, subtitle } = usePlayerLabels(player);

  return (
    <Touchable
      onPress={() => navigation.navigate('PlayerSummary', { puuid })}
      style={styles.row}
    >
      {isSelf && <OwnRowFill />}
      <Avatar uri={agent?.imageUrl ?? null} shape="rounded" size={40} />
      <View style={styles.text}>
        <PlayerNameLine name={title} isSelf={isSelf} isHidden={isHidden} />
        <Text variant="caption" color="text2">
          {subtitle}
        </Text>
      </View>
      {tier === null ? (
        <Skeleton width={56} height={14} />
      ) : (
        <PlayerRank tier={tier} />
      )}
      <Icon icon={ChevronRight} size={16} color="text3" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 6,
    paddingHorizontal: 10,
  },
  text: { flex: 1, marginLeft: 6 },
});
