import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ResourceView } from '../../../components/ResourceView';
import { ScrollContent } from '../../../components/ScrollContent';
import { useShop } from '../../../modules/shop/hooks';
import { TabScreen } from '../../shared/TabScreen';
import { HeaderActions } from './components/HeaderActions';
import { OverdueCard } from './components/OverdueCard';
import { ShopSections } from './components/ShopSections';
import { ShopSkeleton } from './components/ShopSkeleton';
import { useCardHeight } from './useCardHeight';
import { useShopRefresh } from './useShopRefresh';
import { useWishlistToast } from './useWishlistToast';

/** The scroll offset at which the large countdown has left the viewport. */
const COUNTDOWN_HIDDEN_OFFSET = 60;

export const ShopScreen = () => {
  const { t } = useTranslation();
  const shop = useShop();
  const refreshAll = useShopRefresh();
  const { cardHeight, measureViewport } = useCardHeight();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  useWishlistToast(shop.data);

  return (
    <TabScreen
      title={t('common.tabs.shop')}
      isCompact={isScrolled}
      actions={
        <HeaderActions
          nextResetAt={isScrolled ? shop.data?.snapshot.nextResetAt : undefined}
        />
      }
    >
      <ResourceView
        resource={shop.isOverdue ? { ...shop, failure: null } : shop}
        skeleton={<ShopSkeleton cardHeight={cardHeight} />}
      >
        {content => (
          <ScrollContent
            ref={scrollRef}
            onRefresh={refreshAll}
            onLayout={measureViewport}
            onScroll={({ nativeEvent }) =>
              setIsScrolled(
                nativeEvent.contentOffset.y > COUNTDOWN_HIDDEN_OFFSET,
              )
            }
            scrollEventThrottle={16}
          >
            {shop.isOverdue && <OverdueCard shop={shop} />}
            <ShopSections shop={content} cardHeight={cardHeight} />
          </ScrollContent>
        )}
      </ResourceView>
    </TabScreen>
  );
};
