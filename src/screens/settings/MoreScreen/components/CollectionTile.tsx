import { useNavigation } from '@react-navigation/native';
import Gem from 'lucide-react-native/icons/gem';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Picture } from '../../../../components/Picture';
import type { Resource } from '../../../../hooks/types';
import { useFormatter } from '../../../../i18n/format';
import type { CollectionSummary } from '../../../../modules/collection/types';
import { accents } from '../../../../theme';
import { BrowseTile } from './BrowseTile';

export const CollectionTile = ({
  collection: { data, failure },
}: {
  collection: Resource<CollectionSummary>;
}) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const navigation = useNavigation();

  return (
    <BrowseTile
      title={t('collection.title')}
      caption={
        data &&
        t('settings.more.itemCount', {
          count: data.itemCount,
          amount: formatNumber(data.itemCount),
        })
      }
      hasFailed={failure !== null}
      placeholderIcon={Gem}
      glowColor={accents.rose.glow}
      onPress={() => navigation.navigate('Collection')}
    >
      {data && data.imageUrls.length > 0 && (
        <View style={styles.skins}>
          {data.imageUrls.map(imageUrl => (
            <Picture key={imageUrl} uri={imageUrl} style={styles.skin} />
          ))}
        </View>
      )}
    </BrowseTile>
  );
};

const styles = StyleSheet.create({
  skins: { width: '92%', height: '90%' },
  skin: { flex: 1, transform: [{ rotate: '-14deg' }] },
});
