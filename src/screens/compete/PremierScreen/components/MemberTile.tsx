import Crown from 'lucide-react-native/icons/crown';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import type { PlayerName } from '../../../../modules/players/types';
import type { PremierMember } from '../../../../modules/premier/types';
import { useScope } from '../../../../services/account/context';
import { radii, spacing } from '../../../../theme';
import { OwnRowFill } from '../../../shared/OwnRowFill';
import { premierStyles } from '../styles';
import { IconBadge } from './IconBadge';
import { selectAccent } from './selectAccent';

interface MemberTileProps {
  member: PremierMember;
  playerName: PlayerName | undefined;
}

export const MemberTile = ({ member, playerName }: MemberTileProps) => {
  const { t } = useTranslation();
  const isSelf = useScope().accountId === member.puuid;
  const name = playerName
    ? playerName.gameName || t('common.hidden')
    : t('common.player');
  const details = [
    isSelf ? t('common.you') : playerName?.tag && `#${playerName.tag}`,
    member.isOwner && t('compete.premier.owner'),
  ].filter(Boolean);

  return (
    <Card accessible style={styles.tile}>
      {isSelf && <OwnRowFill />}
      <IconBadge
        icon={member.isOwner ? Crown : UserRound}
        accent={selectAccent(member.puuid)}
      />
      <View style={premierStyles.fill}>
        <Text variant="label" numberOfLines={1}>
          {name}
        </Text>
        {details.length > 0 && (
          <Text variant="caption" color="text2">
            {details.join(' · ')}
          </Text>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.tile,
  },
});
