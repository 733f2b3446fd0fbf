import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';
import { ScrollContent } from '../../../components/ScrollContent';
import { StateCard } from '../../../components/StateCard';
import { useBundle } from '../../../modules/shop/hooks';
import type { ScreenProps } from '../../../navigation/types';
import { PushedScreen } from '../../shared/PushedScreen';
import { BundleItemList } from './components/BundleItemList';

export const BundleScreen = ({ route, navigation }: ScreenProps<'Bundle'>) => {
  const { t } = useTranslation();
  const bundle = useBundle(route.params.bundleId);

  return (
    <PushedScreen title={t('shop.bundles.screenTitle')}>
      {bundle ? (
        <BundleItemList bundle={bundle} />
      ) : (
        <ScrollContent>
          <StateCard
            icon={PackageX}
            title={t('shop.bundles.endedTitle')}
            message={t('shop.bundles.endedMessage')}
            action={{ label: t('shop.backToShop'), onPress: navigation.goBack }}
          />
        </ScrollContent>
      )}
    </PushedScreen>
  );
};
