import { useTranslation } from 'react-i18next';
import type { IconComponent } from '../../../../components/Icon';
import { Switch } from '../../../../components/Switch';
import { showFailureToast } from '../../../../components/toast';
import { disableAlert, enableAlert } from '../../../../modules/alerts/settings';
import { useServices } from '../../../../services/context';
import type { AlertKind } from '../../../../store/alerts.store';
import { DetailRow } from './DetailRow';

interface AlertRowProps {
  kind: AlertKind;
  icon: IconComponent;
  isOn: boolean;
}

export const AlertRow = ({ kind, icon, isOn }: AlertRowProps) => {
  const { t } = useTranslation();
  const services = useServices();
  const title = t(`alerts.${kind}.title`);

  const toggleAlert = () =>
    (isOn ? disableAlert : enableAlert)(services, kind).catch(showFailureToast);

  return (
    <DetailRow
      icon={icon}
      title={title}
      description={t(`alerts.${kind}.description`)}
      trailing={<Switch label={title} value={isOn} onChange={toggleAlert} />}
    />
  );
};
