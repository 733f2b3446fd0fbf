import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Star from 'lucide-react-native/icons/star';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { showFailureToast } from '../../../../components/toast';
import type { Skin, SkinDetail } from '../../../../modules/catalogue/types';
import { hasAnyClip, resolvePick } from '../../../../modules/skins/pick';
import type { SkinPick } from '../../../../modules/skins/types';
import {
  useIsWishlisted,
  useToggleWishlisted,
} from '../../../../modules/wishlist/hooks';
import { spacing } from '../../../../theme';

interface SkinActionsProps {
  skin: Skin;
  detail: SkinDetail | undefined;
  pick: SkinPick;
}

interface ClipButtonProps {
  name: string;
  videoUrl: string | null;
}

const WishlistButton = ({ skinId }: { skinId: string }) => {
  const { t } = useTranslation();
  const isWishlisted = useIsWishlisted(skinId);
  const toggleWishlisted = useToggleWishlisted();
  return (
    <Button
      variant="glass"
      role="checkbox"
      aria-checked={isWishlisted}
      icon={isWishlisted ? Check : Star}
      label={t(`skins.wishlist.${isWishlisted ? 'added' : 'add'}`)}
      onPress={() => toggleWishlisted(skinId).catch(showFailureToast)}
      style={styles.wishlistButton}
    />
  );
};

const ClipButton = ({ name, videoUrl }: ClipButtonProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon={videoUrl ? Play : VideoOff}
      label={t(`skins.clip.${videoUrl ? 'play' : 'none'}`)}
      isDisabled={!videoUrl}
      onPress={() =>
        videoUrl && navigation.navigate('Clip', { videoUrl, title: name })
      }
      style={styles.clipButton}
    />
  );
};

export const SkinActions = ({ skin, detail, pick }: SkinActionsProps) => (
  <View style={styles.actions}>
    {skin.origin === 'collectible' && <WishlistButton skinId={skin.id} />}
    {detail && hasAnyClip(detail) && (
      <ClipButton {...resolvePick(detail, pick)} />
    )}
  </View>
);

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  wishlistButton: { flex: 4, paddingHorizontal: spacing.sm },
  clipButton: { flex: 5, paddingHorizontal: spacing.sm },
});
