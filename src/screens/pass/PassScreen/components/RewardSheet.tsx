import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { RarityTag } from '../../../../components/RarityTag';
import { Sheet } from '../../../../components/Sheet';
import { Tag } from '../../../../components/Tag';
import { useFormatter } from '../../../../i18n/format';
import type { TrackReward } from '../../../../modules/pass/types';
import { spacing } from '../../../../theme';
import { RewardPreview } from './RewardPreview';
import { useRewardDisplay } from './useRewardDisplay';

interface RewardSheetProps {
  reward: TrackReward;
  onClose(): void;
}

const STATUS_TAG_PROPS = {
  earned: { icon: Check, color: 'win' },
  reached: { icon: Check, color: 'text2' },
  needsPremium: { icon: Lock, color: 'warning' },
  next: { icon: Hourglass, color: 'text2' },
  upcoming: { icon: Hourglass, color: 'text2' },
} as const;

export const RewardSheet = ({ reward, onClose }: RewardSheetProps) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();
  const { item, name, kindName, levelName, trackName, statusName } =
    useRewardDisplay(reward);

  const openSkin = () => {
    onClose();
    navigation.navigate('SkinDetail', { skinId: reward.itemId });
  };

  return (
    <Sheet
      isOpen
      title={name}
      subtitle={`${kindName} · ${levelName}`}
      onClose={onClose}
      footer={
        reward.kind === 'skin' &&
        item && <Button label={t('pass.viewSkin')} onPress={openSkin} />
      }
    >
      <RewardPreview reward={reward} />
      <View style={styles.tags}>
        {item?.rarity && <RarityTag rarity={item.rarity} />}
        <Tag icon={Ticket} label={trackName} />
        {reward.isEpilogue && <Tag label={t('pass.epilogue')} color="gold" />}
        <Tag
          {...STATUS_TAG_PROPS[reward.status]}
          label={
            reward.remainingXp > 0
              ? t('pass.xpToGo', { xp: formatNumber(reward.remainingXp) })
              : statusName
          }
        />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
