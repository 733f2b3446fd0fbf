import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/IconButton';
import { CountdownPill } from './Countdown';

/** With `nextResetAt`, a countdown replaces the wishlist button. */
export const HeaderActions = ({ nextResetAt }: { nextResetAt?: number }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      {nextResetAt === undefined ? (
        <IconButton
          icon={Star}
          label={t('skins.wishlist.title')}
          onPress={() => navigation.navigate('Wishlist')}
        />
      ) : (
        <CountdownPill nextResetAt={nextResetAt} />
      )}
      <IconButton
        icon={History}
        label={t('history.title')}
        onPress={() => navigation.navigate('History')}
      />
    </>
  );
};
