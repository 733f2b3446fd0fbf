import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Notice } from '../../../../components/Notice';
import { ResourceView } from '../../../../components/ResourceView';
import { RowGroup } from '../../../../components/RowGroup';
import { Skeleton } from '../../../../components/Skeleton';
import {
  useAlertSettings,
  useAreAlertsBlocked,
} from '../../../../modules/alerts/hooks';
import { AlertRow } from './AlertRow';
import { Section } from './Section';
import { ShopChecksRow } from './ShopChecksRow';

export const AlertsSection = () => {
  const { t } = useTranslation();
  const settings = useAlertSettings();
  const isBlocked = useAreAlertsBlocked();

  return (
    <Section title={t('alerts.title')}>
      {isBlocked && (
        <Notice
          icon={BellOff}
          message={t('alerts.blocked')}
          action={{
            label: t('alerts.allow'),
            onPress: () => Linking.openSettings(),
          }}
        />
      )}
      <ResourceView resource={settings} skeleton={<Skeleton height={280} />}>
        {({ wishlistHits, resetReminder }) => (
          <RowGroup>
            <AlertRow
              kind="wishlistHits"
              icon={BellRing}
              isOn={!!wishlistHits}
            />
            <AlertRow
              kind="resetReminder"
              icon={AlarmClock}
              isOn={resetReminder}
            />
            <ShopChecksRow />
          </RowGroup>
        )}
      </ResourceView>
    </Section>
  );
};
