import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/Button';
import { showFailureToast } from '../../../../components/toast';
import { useAreRevealed } from '../../../../modules/shop/hooks';
import { revealOffers } from '../../../../modules/shop/reveals';
import type { Offer, OfferSection } from '../../../../modules/shop/types';
import { useScope } from '../../../../services/account/context';

interface RevealAllButtonProps {
  section: OfferSection;
  offers: Offer[];
}

export const RevealAllButton = ({ section, offers }: RevealAllButtonProps) => {
  const { t } = useTranslation();
  const scope = useScope();
  const areRevealed = useAreRevealed(section, offers);

  if (areRevealed) {
    return null;
  }
  return (
    <Button
      variant={section === 'daily' ? 'primary' : 'glass'}
      icon={Sparkles}
      label={t(`shop.${section}.revealAll`)}
      onPress={() =>
        revealOffers(scope, section, offers).catch(showFailureToast)
      }
    />
  );
};
