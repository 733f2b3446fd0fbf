import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollList } from '../../../../components/ScrollList';
import { SearchField } from '../../../../components/SearchField';
import { useIsNarrowScreen } from '../../../../components/useIsNarrowScreen';
import { useTileColumnCount } from '../../../../components/useTileColumnCount';
import type { CatalogueItem } from '../../../../modules/catalogue/types';
import type { Loadout } from '../../../../modules/loadout/types';
import { Banner } from '../../components/Banner';
import { NoMatches } from '../../../shared/itemGrid/NoMatches';
import { usePickerItems } from '../../hooks/usePickerItems';
import { useStyles } from '../styles';
import { CardTile } from './CardTile';

interface CardPickerProps {
  loadout: Loadout;
  cards: CatalogueItem[];
  selectedId: string;
  onSelect(cardId: string): void;
}

export const CardPicker = ({
  loadout,
  cards,
  selectedId,
  onSelect,
}: CardPickerProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  // On a small phone a pinned preview would leave no room for the grid.
  const isPreviewPinned = !useIsNarrowScreen();
  const [query, setQuery] = useState('');
  const results = usePickerItems(cards, query, [loadout.cardId]);
  const preview = <Banner cardId={selectedId} titleId={loadout.titleId} />;
  const columnCount = useTileColumnCount();

  return (
    <>
      {isPreviewPinned && <View style={styles.pinnedPreview}>{preview}</View>}
      <ScrollList
        data={results}
        numColumns={columnCount}
        keyExtractor={card => card.id}
        renderItem={({ item }) => (
          <CardTile
            card={item}
            isSelected={item.id === selectedId}
            isEquipped={item.id === loadout.cardId}
            onSelect={onSelect}
          />
        )}
        header={
          <>
            {!isPreviewPinned && preview}
            <SearchField
              label={t('loadout.cards.search')}
              value={query}
              onChangeText={setQuery}
            />
          </>
        }
        empty={<NoMatches onReset={() => setQuery('')} />}
      />
    </>
  );
};
