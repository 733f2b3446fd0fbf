import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { showFailureToast, showToast } from '../../../components/toast';
import { useShouldOfferAlerts } from '../../../modules/alerts/hooks';
import { disableAlert, enableAlert } from '../../../modules/alerts/settings';
import { useServices } from '../../../services/context';

/** Offers wishlist alerts once, at the first wishlisted skin. */
export const AlertsOffer = () => {
  const { t } = useTranslation();
  const services = useServices();
  const shouldOffer = useShouldOfferAlerts();
  // Closes the sheet even if the answer cannot be saved.
  const [isAnswered, setIsAnswered] = useState(false);

  if (!shouldOffer || isAnswered) {
    return null;
  }

  const acceptOffer = async () => {
    setIsAnswered(true);
    const hasPermission = await enableAlert(services, 'wishlistHits');
    showToast(
      hasPermission
        ? { icon: BellRing, message: t('alerts.offer.enabled') }
        : { icon: BellOff, message: t('alerts.blocked') },
    );
  };

  const declineOffer = () => {
    setIsAnswered(true);
    disableAlert(services, 'wishlistHits').catch(showFailureToast);
  };

  return (
    <ConfirmSheet
      isOpen
      variant="primary"
      title={t('alerts.offer.title')}
      message={t('alerts.offer.message')}
      confirmLabel={t('alerts.offer.accept')}
      cancelLabel={t('alerts.offer.decline')}
      onConfirm={() => acceptOffer().catch(showFailureToast)}
      onClose={declineOffer}
    />
  );
};
