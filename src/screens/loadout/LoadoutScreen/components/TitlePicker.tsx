import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../../../components/MenuRow';
import { ResourceView } from '../../../../components/ResourceView';
import { ScrollList } from '../../../../components/ScrollList';
import { SearchField } from '../../../../components/SearchField';
import { SkeletonGrid } from '../../../../components/SkeletonGrid';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { BLANK_TITLE_ID } from '../../../../modules/loadout/defaultItems';
import { useOwnedIdentityItems } from '../../../../modules/loadout/itemHooks';
import { NoMatches } from '../../../shared/itemGrid/NoMatches';
import { usePickerItems } from '../../hooks/usePickerItems';

interface TitlePickerProps {
  equippedId: string;
  onSelect(titleId: string): void;
}

export const TitlePicker = ({ equippedId, onSelect }: TitlePickerProps) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const titles = useOwnedIdentityItems('title', equippedId);
  const [query, setQuery] = useState('');
  const options = useMemo(
    () => [
      { id: BLANK_TITLE_ID, name: t('loadout.titles.none') },
      ...(titles.data ?? []).filter(({ id }) => id !== BLANK_TITLE_ID),
    ],
    [titles.data, t],
  );
  const results = usePickerItems(options, query, [equippedId]);

  return (
    <ResourceView
      resource={titles}
      skeleton={<SkeletonGrid rowCount={8} height={52} />}
    >
      {() => (
        <ScrollList
          data={results}
          keyExtractor={title => title.id}
          renderItem={({ item }) => (
            <MenuRow
              role="radio"
              aria-checked={item.id === equippedId}
              label={item.name}
              trailingIcon={item.id === equippedId ? Check : null}
              isDisabled={!isOnline}
              onPress={() => onSelect(item.id)}
            />
          )}
          header={
            <SearchField
              label={t('loadout.titles.search')}
              value={query}
              onChangeText={setQuery}
            />
          }
          empty={<NoMatches onReset={() => setQuery('')} />}
        />
      )}
    </ResourceView>
  );
};
