import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ResourceView } from '../../../components/ResourceView';
import { SkeletonGrid } from '../../../components/SkeletonGrid';
import { StateCard } from '../../../components/StateCard';
import { useSkinSightings } from '../../../modules/history/hooks';
import { useWishlistEntries } from '../../../modules/wishlist/useWishlistEntries';
import type { ScreenProps } from '../../../navigation/types';
import { PushedScreen } from '../../shared/PushedScreen';
import { ROW_HEIGHT } from './components/WishlistRow';
import { WishlistRows } from './components/WishlistRows';

export const WishlistScreen = ({ navigation }: ScreenProps<'Wishlist'>) => {
  const { t } = useTranslation();
  const resource = useWishlistEntries(useSkinSightings('recent').data);

  return (
    <PushedScreen
      title={t('skins.wishlist.title')}
      footer={
        <Button
          icon={Search}
          label={t('skins.browseAll')}
          onPress={() => navigation.navigate('AllSkins')}
        />
      }
    >
      <ResourceView
        resource={resource}
        skeleton={<SkeletonGrid rowCount={5} height={ROW_HEIGHT} />}
        empty={
          <StateCard
            icon={Star}
            title={t('skins.wishlist.empty.title')}
            message={t('skins.wishlist.empty.message')}
          />
        }
      >
        {entries => (
          <WishlistRows entries={entries} onRefresh={resource.reload} />
        )}
      </ResourceView>
    </PushedScreen>
  );
};
