import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';

export const OwnedTag = () => {
  const { t } = useTranslation();
  const icon = useIsNarrowScreen() ? undefined : Check;
  return <Tag label={t('common.owned')} icon={icon} color="win" />;
};
