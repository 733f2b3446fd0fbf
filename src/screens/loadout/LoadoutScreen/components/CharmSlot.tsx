import Plus from 'lucide-react-native/icons/plus';
import { Glass } from '../../../../components/Glass';
import { Icon } from '../../../../components/Icon';
import { Picture } from '../../../../components/Picture';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import type { GunDescription } from '../../hooks/useGunDescription';
import { styles } from '../styles';

export const CharmSlot = ({ charm }: Pick<GunDescription, 'charm'>) => {
  const isOnline = useIsOnline();
  return (
    <Glass radius={14} style={[styles.charmSlot, !isOnline && styles.dimmed]}>
      {charm ? (
        <Picture uri={charm.imageUrl} style={styles.charmPicture} />
      ) : (
        <Icon icon={Plus} size={18} color="text2" />
      )}
    </Glass>
  );
};
