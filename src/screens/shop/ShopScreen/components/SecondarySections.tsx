import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Search from 'lucide-react-native/icons/search';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../../components/MenuRow';
import { Notice } from '../../../../components/Notice';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Touchable } from '../../../../components/Touchable';
import type { ShopContent } from '../../../../modules/shop/types';
import { BundleCard } from '../../components/BundleCard';
import { OFFER_CARD_HEIGHT } from '../../components/OfferFace';
import { TimeLeft } from '../../components/TimeLeft';
import { AccessoryRail } from './AccessoryRail';
import { OfferGrid } from './OfferGrid';

/** Everything below the daily offers. */
export const SecondarySections = memo(({ shop }: { shop: ShopContent }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accessories, bundles, nightMarket, isPartial } = shop;

  return (
    <>
      {isPartial && <Notice icon={CloudAlert} message={t('shop.partial')} />}
      {accessories && (
        <>
          <SectionHeader
            title={t('shop.accessories')}
            trailing={<TimeLeft endsAt={accessories.endsAt} />}
          />
          <AccessoryRail items={accessories.items} />
        </>
      )}
      {bundles.length > 0 && <SectionHeader title={t('shop.bundles.title')} />}
      {bundles.map(bundle => (
        <Touchable
          key={bundle.id}
          onPress={() => navigation.navigate('Bundle', { bundleId: bundle.id })}
        >
          <BundleCard bundle={bundle} />
        </Touchable>
      ))}
      {nightMarket && (
        <>
          <SectionHeader
            title={t('shop.nightMarket.title')}
            trailing={<TimeLeft endsAt={nightMarket.endsAt} />}
          />
          <OfferGrid
            key={nightMarket.endsAt}
            section="nightMarket"
            offers={nightMarket.offers}
            cardHeight={OFFER_CARD_HEIGHT}
          />
        </>
      )}
      <MenuRow
        icon={Search}
        label={t('skins.allSkins')}
        onPress={() => navigation.navigate('AllSkins')}
      />
    </>
  );
});
