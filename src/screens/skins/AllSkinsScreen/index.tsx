import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ResourceView } from '../../../components/ResourceView';
import { useCollectibleSkins } from '../../../modules/skins/hooks';
import { ItemGridSkeleton } from '../../shared/itemGrid/ItemGrid';
import { SearchBar } from '../../shared/itemGrid/SearchBar';
import { PushedScreen } from '../../shared/PushedScreen';
import { SkinResults } from './components/SkinResults';

export const AllSkinsScreen = () => {
  const { t } = useTranslation();
  const resource = useCollectibleSkins();
  const [query, setQuery] = useState('');

  return (
    <PushedScreen title={t('skins.allSkins')}>
      <SearchBar
        label={t('skins.search')}
        value={query}
        onChangeText={setQuery}
      />
      <ResourceView resource={resource} skeleton={<ItemGridSkeleton />}>
        {skins => (
          <SkinResults
            skins={skins}
            query={query}
            onClearQuery={() => setQuery('')}
          />
        )}
      </ResourceView>
    </PushedScreen>
  );
};
