import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ItemTile } from '../../../../components/ItemTile';
import { Picture } from '../../../../components/Picture';
import { Text } from '../../../../components/Text';
import { useCatalogueTable } from '../../../../modules/catalogue/hooks';
import type { EquippedSkin } from '../../../../modules/lobby/equippedSkins';

export const WeaponTile = ({
  weaponId,
  skin,
  variantId,
  charmId,
}: EquippedSkin) => {
  const { t } = useTranslation();
  const weapon = useCatalogueTable('weapons').data?.findRow(weaponId);
  const charm = useCatalogueTable('charms').data?.findRow(charmId);
  const details = useCatalogueTable('skinDetails', weaponId).data?.findRow(
    skin?.id,
  );
  const variant = details?.variants.find(({ id }) => id === variantId);

  return (
    <ItemTile
      variant="weapon"
      title={skin?.name ?? t('common.unknownItem')}
      subtitle={charm?.name}
      imageUri={variant?.imageUrl ?? skin?.imageUrl ?? null}
      rarity={skin?.rarity}
      header={
        <>
          <Text variant="caption" color="text2" style={styles.weaponName}>
            {weapon?.name}
          </Text>
          <Picture
            uri={charm?.imageUrl ?? null}
            placeholderIcon={null}
            style={styles.charm}
          />
        </>
      }
      style={styles.tile}
    />
  );
};

const styles = StyleSheet.create({
  tile: { width: 152 },
  weaponName: { flex: 1 },
  charm: { width: 26, height: 26 },
});
