import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture } from '../../../../components/Picture';
import { SelectionMark } from '../../../../components/SelectionMark';
import { Tag } from '../../../../components/Tag';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import type { CatalogueItem } from '../../../../modules/catalogue/types';
import { useStyles } from '../styles';

interface CardTileProps {
  card: CatalogueItem;
  isSelected: boolean;
  isEquipped: boolean;
  onSelect(cardId: string): void;
}

export const CardTile = memo(
  ({ card, isSelected, isEquipped, onSelect }: CardTileProps) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const equippedLabel = t('loadout.equipped');

    return (
      <Touchable
        role="radio"
        aria-checked={isSelected}
        aria-label={isEquipped ? `${card.name}, ${equippedLabel}` : card.name}
        onPress={() => onSelect(card.id)}
        style={styles.tile}
      >
        <View>
          <Picture
            uri={card.imageUrl}
            resizeMode="cover"
            style={styles.tileArt}
          />
          {isEquipped && (
            <Tag variant="solid" label={equippedLabel} style={styles.tileTag} />
          )}
        </View>
        <View style={styles.tileText}>
          <Text variant="labelSmall" align="center" numberOfLines={3}>
            {card.name}
          </Text>
        </View>
        {isSelected && <SelectionMark />}
      </Touchable>
    );
  },
);
