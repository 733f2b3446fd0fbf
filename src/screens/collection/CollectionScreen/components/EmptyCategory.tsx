import { useNavigation } from '@react-navigation/native';
import PackageOpen from 'lucide-react-native/icons/package-open';
import { useTranslation } from 'react-i18next';
import { StateCard } from '../../../../components/StateCard';
import type { CollectionKind } from '../../../../modules/collection/types';

export const EmptyCategory = ({ kind }: { kind: CollectionKind }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const browseAction = {
    label: t('skins.browseAll'),
    onPress: () => navigation.navigate('AllSkins'),
  };
  return (
    <StateCard
      icon={PackageOpen}
      title={t('collection.empty.title')}
      message={t('collection.empty.message')}
      action={kind === 'skin' ? browseAction : undefined}
    />
  );
};
