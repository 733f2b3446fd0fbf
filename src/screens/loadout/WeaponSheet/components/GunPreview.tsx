import { View } from 'react-native';
import { Glow } from '../../../../components/Glow';
import { Picture } from '../../../../components/Picture';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { useTheme } from '../../../../theme';
import type { GunDescription } from '../../hooks/useGunDescription';
import { styles } from '../styles';

export const GunPreview = ({ imageUrl, charm }: GunDescription) => {
  const { accent, isDark } = useTheme();
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={isNarrow ? styles.narrowPreview : styles.preview}>
      <Glow
        color={isDark ? accent.from : accent.glow}
        style={styles.previewGlow}
      />
      <Picture uri={imageUrl} style={styles.previewWeapon} />
      {charm && <Picture uri={charm.imageUrl} style={styles.previewCharm} />}
    </View>
  );
};
